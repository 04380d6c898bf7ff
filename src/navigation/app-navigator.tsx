import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocationSelection } from '@/contexts/current-location-context';
import { useSession } from '@/contexts/session-context';
import { useTheme } from '@/design-system';
import { LOCATION_HOME_STATE } from '@/hooks/locations/use-open-location';

import { navigationRef } from './navigation-ref';
import { RootStack } from './root-stack';
import { SessionEffects } from './session-effects';

const Navigation = createStaticNavigation(RootStack);

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function AppNavigator({ onReady }: { onReady: () => void }): ReactElement {
  const theme = useNavigationTheme();
  const { session } = useSession();
  const { locationId } = useLocationSelection();

  return (
    <>
      <Navigation
        ref={navigationRef}
        theme={theme}
        initialState={session && locationId ? LOCATION_HOME_STATE : undefined}
        onReady={onReady}
      />
      {session && <SessionEffects />}
    </>
  );
}
