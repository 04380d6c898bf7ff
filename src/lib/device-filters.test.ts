import { buildDevice, buildPauseState } from '@dev/api/devices';

import { filterDevices, prioritizeDevices, searchDevices } from './device-filters';

const tablet = buildDevice({
  name: 'Zoë’s iPad',
  profileName: 'Kids',
  mac: '3C:22:FB:10:7E:41',
  ip: '192.168.1.42',
});
const television = buildDevice({ name: 'Lounge TV', mac: '00:00:5E:01:42:A1', ip: '192.168.1.7' });

test.each(["zoe's", ' IPAD ', 'ipad zoë', 'kids', '1.42', '3c:22', '3C-22-FB', '3c22.fb10'])(
  'finds only the tablet for "%s"',
  (query) => {
    expect(searchDevices([tablet, television], query)).toEqual([tablet]);
  },
);

test('treats pattern characters as text', () => {
  expect(searchDevices([tablet, television], '.*')).toEqual([]);
});

test('counts a cached pause only until its end', () => {
  const resumesAt = '2027-01-12T21:00:00Z';
  const device = buildDevice({ pauseState: buildPauseState({ isPaused: true, resumesAt }) });

  expect(filterDevices([device], 'paused', Date.parse(resumesAt) - 1)).toEqual([device]);
  expect(filterDevices([device], 'paused', Date.parse(resumesAt))).toEqual([]);
});

test('lists this phone first and then the devices that await approval', () => {
  const newcomer = buildDevice({
    pauseState: buildPauseState({ isPaused: true, reason: 'approval' }),
  });

  expect(prioritizeDevices([television, newcomer, tablet], tablet.id)).toEqual([
    tablet,
    newcomer,
    television,
  ]);
});
