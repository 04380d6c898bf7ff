import type { LayoutAdvice } from '@/lib/api/generated/models';

import { formatCount } from './format-quantity';

interface AdviceText {
  title: string;
  message: string;
}

export function describePlacement(
  { extenderCount, placements }: LayoutAdvice,
  floors: number,
): string {
  if (extenderCount === 0) return 'Put it near the middle, out in the open.';

  const subject = extenderCount === 1 ? 'the extender' : 'the extenders';
  const extenderFloors = [
    ...new Set(placements.filter(({ role }) => role === 'extender').map(({ floor }) => floor)),
  ];
  if (floors === 1) return `Put ${subject} toward the far side of the home.`;
  if (extenderFloors.length > 1) {
    return `Put ${subject} on floors ${extenderFloors.slice(0, -1).join(', ')} and ${extenderFloors.at(-1)}.`;
  }
  return floors === 2 && extenderFloors[0] === 2
    ? `Put ${subject} upstairs.`
    : `Put ${subject} on floor ${extenderFloors[0]}.`;
}

export function describeLayoutAdvice(advice: LayoutAdvice, floors: number): AdviceText {
  return {
    title:
      advice.extenderCount === 0
        ? 'Your gateway should be enough'
        : `Gateway + ${formatCount(advice.extenderCount, 'extender')}`,
    message: `This is an estimate. ${describePlacement(advice, floors)}`,
  };
}
