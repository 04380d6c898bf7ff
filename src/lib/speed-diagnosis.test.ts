import type { SpeedResult } from '@/lib/text/speed-text';
import { buildSpeedTest } from '@dev/api/speed-tests';

import { diagnoseSpeed } from './speed-diagnosis';

const buildResult = (overrides: Partial<SpeedResult>) => buildSpeedTest(overrides) as SpeedResult;

test.each([
  { internetMbps: 500, wifiMbps: 120, planSpeedMbps: 500, expected: 'wifi' },
  { internetMbps: 200, wifiMbps: 50, planSpeedMbps: 500, expected: 'wifi' },
  { internetMbps: 100, wifiMbps: 85, planSpeedMbps: 500, expected: 'provider' },
  { internetMbps: 200, wifiMbps: 600, planSpeedMbps: 500, expected: 'provider' },
  { internetMbps: 200, wifiMbps: null, planSpeedMbps: 500, expected: 'provider' },
  { internetMbps: 470, wifiMbps: 600, planSpeedMbps: 500, expected: 'none' },
  { internetMbps: 200, wifiMbps: 600, planSpeedMbps: null, expected: 'none' },
  { internetMbps: 470, wifiMbps: null, planSpeedMbps: 500, expected: 'unknown' },
])(
  'the limit is $expected at internet $internetMbps, Wi-Fi $wifiMbps and plan $planSpeedMbps',
  ({ internetMbps, wifiMbps, planSpeedMbps, expected }) => {
    const wifiResult = wifiMbps ? buildResult({ kind: 'wifi', downMbps: wifiMbps }) : undefined;
    const internetResult = buildResult({ downMbps: internetMbps });
    expect(diagnoseSpeed(internetResult, wifiResult, planSpeedMbps).limit).toBe(expected);
  },
);

test.each([
  [300, 'wifi'],
  [480, 'unknown'],
  [1200, 'none'],
])('a link rate of %d Mbps beside 450 Mbps of internet gives %s', (downMbps, expected) => {
  const estimate = buildResult({ kind: 'wifi', downMbps, isEstimate: true });
  expect(diagnoseSpeed(estimate, buildResult({ downMbps: 450 }), null).limit).toBe(expected);
});

test('results that are days apart are not compared', () => {
  const internetResult = buildResult({ at: '2027-01-10T08:00:00Z' });
  const wifiResult = buildResult({ kind: 'wifi', downMbps: 20, at: '2027-01-05T08:00:00Z' });
  expect(diagnoseSpeed(internetResult, wifiResult, null).limit).toBe('unknown');
});
