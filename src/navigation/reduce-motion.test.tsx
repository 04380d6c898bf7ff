import { render, screen } from '@testing-library/react-native';
import Modal from 'react-native-modal';

import { StatusLight } from '@/components/illustrations/status-light';
import { Sheet, SkeletonList } from '@/components/ui';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';

const reanimated = jest.requireMock('react-native-reanimated');
const repeatSpy = jest.spyOn(reanimated, 'withRepeat');
const reducedMotionSpy = jest.spyOn(reanimated, 'useReducedMotion');

describe.each([
  { setting: 'on', isAnimated: false },
  { setting: 'off', isAnimated: true },
])('with Reduce Motion $setting', ({ isAnimated }) => {
  const verb = isAnimated ? 'does' : 'does not';

  beforeEach(() => reducedMotionSpy.mockReturnValue(!isAnimated));

  test.each([
    ['a loading skeleton', <SkeletonList key="skeleton" />],
    ['the amber status light', <StatusLight key="light" x={0} y={0} light="amber" />],
  ])(`%s ${verb} pulse`, (_name, element) => {
    render(element);

    expect(repeatSpy.mock.calls.length > 0).toBe(isAnimated);
  });

  test(`the Dashboard’s map ${verb} show moving traffic`, async () => {
    await renderApp(createHome());
    await screen.findByText('Internet is online');

    // Only the map repeats its animation without reversing it.
    const isFlowing = repeatSpy.mock.calls.some(([, , isReversed]) => !isReversed);
    expect(isFlowing).toBe(isAnimated);
  });

  test(`a sheet ${verb} slide in`, () => {
    render(
      <Sheet isVisible onClose={jest.fn()}>
        {null}
      </Sheet>,
    );

    expect(screen.UNSAFE_getByType(Modal).props.animationIn).toBe(
      isAnimated ? 'slideInUp' : 'fadeIn',
    );
  });
});
