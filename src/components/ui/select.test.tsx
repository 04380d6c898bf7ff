import { render } from '@testing-library/react-native';

import { selectOption } from '@dev/testing/select-option';

import { Select } from './select';

test('reports the chosen option', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'square', label: 'Square' },
    { value: 'rectangle', label: 'Rectangle' },
  ];
  render(<Select label="Shape" options={options} value="square" onChange={onChange} />);

  await selectOption('Shape', 'rectangle');

  expect(onChange.mock.calls).toEqual([['rectangle']]);
});
