import { screen } from '@testing-library/react-native';

import type { ProfileResponse } from '@/lib/api/generated/models';

import { createHome } from './create-home';
import { renderApp, type RenderedApp } from './render-app';
import { buildProfile } from '../api/profiles';

type ProfileHome = ReturnType<typeof createHome> & { profile: ProfileResponse; deviceId: string };

/** Returns a home with the profile "Kids", which holds the device "Child’s iPad". */
export function createProfileHome(overrides: Partial<ProfileResponse> = {}): ProfileHome {
  const home = createHome();
  const profile = buildProfile({ locationId: home.locationId, ...overrides });
  const device = home.addDevice({ profileId: profile.id, profileName: profile.name });
  profile.deviceIds = [device.id];
  home.api.state.profiles = [profile];
  return { ...home, profile, deviceId: device.id };
}

export async function openProfile({ api, locationId, profile }: ProfileHome): Promise<RenderedApp> {
  const app = await renderApp({ api, locationId });
  app.navigate('Profile', { profileId: profile.id });
  await screen.findByText('Child’s iPad');
  return app;
}
