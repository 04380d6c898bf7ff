import { z } from 'zod';

import {
  updateSpeedSettingsBodyPlanSpeedMbpsOneMax as MAX_PLAN_SPEED_MBPS,
  updateSpeedSettingsBodyPlanSpeedMbpsOneMin as MIN_PLAN_SPEED_MBPS,
} from '@/lib/api/generated/schemas/speed-tests';
import { formatNumber } from '@/lib/text/format-quantity';

// Accepts a speed as a bill prints it: "500", "1,000 Mbps" or "1.2 Gig".
const SPEED_PATTERN = /^(\d{1,3}(?:,\d{3})+|\d+(?:\.\d+)?)\s*(?:mbps|m|(gbps|gig|g))?$/i;

/** Returns whole Mbps, null for empty `text`, and NaN for text that is not a speed. */
export function parsePlanSpeed(text: string): number | null {
  if (text.trim() === '') return null;
  const [, digits, gigabitUnit] = SPEED_PATTERN.exec(text.trim()) ?? [];
  return Math.round(Number(digits?.replaceAll(',', '')) * (gigabitUnit ? 1000 : 1));
}

export const planSpeedSchema = z.string().refine(
  (text) => {
    const speedMbps = parsePlanSpeed(text);
    return (
      speedMbps === null || (speedMbps >= MIN_PLAN_SPEED_MBPS && speedMbps <= MAX_PLAN_SPEED_MBPS)
    );
  },
  `Enter a speed from ${MIN_PLAN_SPEED_MBPS} to ${formatNumber(MAX_PLAN_SPEED_MBPS)} Mbps, such as 500.`,
);
