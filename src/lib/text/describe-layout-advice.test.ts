import type { LayoutAdvice } from '@/lib/api/generated/models';

import { describeLayoutAdvice } from './describe-layout-advice';

function buildAdvice(extenderFloors: number[]): LayoutAdvice {
  return {
    extenderCount: extenderFloors.length,
    placements: [
      { role: 'gateway', floor: 1, x: 0.2 },
      ...extenderFloors.map((floor) => ({ role: 'extender' as const, floor, x: 0.8 })),
    ],
  };
}

describe('describeLayoutAdvice', () => {
  it.each([
    [[], 1, 'Put it near the middle'],
    [[1], 1, 'Put the extender toward the far side'],
    [[2], 2, 'Put the extender upstairs.'],
    [[3], 3, 'Put the extender on floor 3.'],
    [[2, 2, 3, 5], 5, 'Put the extenders on floors 2, 3 and 5.'],
  ])('describes extenders on floors %j of %d', (extenderFloors, floors, expectedMessage) => {
    expect(describeLayoutAdvice(buildAdvice(extenderFloors), floors).message).toContain(
      expectedMessage,
    );
  });
});
