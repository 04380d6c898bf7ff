import type { Band, SecurityProtocol } from '@/lib/api/generated/models';

import { describeBroadcast } from './wifi-text';

test.each<[SecurityProtocol[], Band[], string]>([
  [['wpa2', 'wpa3'], ['2.4', '5', '6'], 'WPA2/WPA3 · 2.4, 5 and 6 GHz'],
  [['wpa2'], ['2.4', '5'], 'WPA2 · 2.4 and 5 GHz'],
  [['open', 'wpa3'], ['5'], 'No password · 5 GHz'],
  [[], ['5'], '5 GHz'],
  [[], [], 'Main network'],
])('describes %j on %j as "%s"', (securityProtocols, bands, expected) => {
  expect(describeBroadcast({ securityProtocols, bands })).toBe(expected);
});
