import { fireEvent, render, screen } from '@testing-library/react-native';

import { LineChart } from './line-chart';

function renderChart() {
  const points = [
    { time: 0, value: 912 },
    { time: 1, value: null },
    { time: 4, value: 430 },
  ];
  render(
    <LineChart
      points={points}
      summary="Speed fell"
      formatValue={(value) => `${value} Mbps`}
      formatTime={(time) => `day ${time}`}
    />,
  );
  const plot = screen.getByRole('img', { name: 'Speed fell' });
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 400 } } });
  return plot;
}

test('reads out the measured point nearest to a touch', () => {
  fireEvent(renderChart(), 'responderGrant', { nativeEvent: { locationX: 110 } });

  expect(screen.getByText('912 Mbps · day 0')).toBeOnTheScreen();
});

test('ends the value axis at a round number above the largest value', () => {
  renderChart();

  expect(screen.getByText('1000 Mbps', { includeHiddenElements: true })).toBeOnTheScreen();
});
