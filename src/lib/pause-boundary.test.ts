import { buildPauseState } from '@dev/api/devices';

import type { PauseState } from './api/generated/models';
import { getPauseRefetchInterval } from './pause-boundary';

function getInterval(...states: Partial<PauseState>[]) {
  const data = states.map((state) => ({ pauseState: buildPauseState(state) }));
  return getPauseRefetchInterval({ state: { data } });
}

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-12T20:00:00Z')));

test('refetches at the earliest boundary', () => {
  expect(
    getInterval({ nextPauseAt: '2027-01-12T21:00:00Z' }, { resumesAt: '2027-01-12T20:01:00Z' }),
  ).toBe(60_000);
});

test('refetches when an allowance ends before the next pause', () => {
  expect(
    getInterval({ allowedUntil: '2027-01-12T20:02:00Z', nextPauseAt: '2027-01-12T21:00:00Z' }),
  ).toBe(120_000);
});

test('polls while the server has not reached a boundary that the phone has passed', () => {
  expect(getInterval({ resumesAt: '2027-01-12T19:59:00Z' })).toBe(5000);
});

test('does not refetch without a boundary', () => {
  expect(getInterval({ isPaused: true, reason: 'device' })).toBe(false);
});
