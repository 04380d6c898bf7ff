import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Icon, ListGroup, ListRow, PressableScale, Sheet, Text } from '@/components/ui';
import { useConnectionStatus } from '@/contexts/connection-context';
import { sizes, spacing } from '@/design-system';
import { useCurrentLocation } from '@/hooks/locations/use-current-location';
import { useLocations } from '@/hooks/locations/use-locations';
import { useOpenLocation } from '@/hooks/locations/use-open-location';
import { joinDetails } from '@/lib/text/format-quantity';
import { describeLocation } from '@/lib/text/location-text';

import { getLocationAppearance } from './location-appearance';

/** Home's title, which opens the list of the user's other locations. */
export function LocationSwitcher(): ReactElement {
  const navigation = useNavigation();
  const openLocation = useOpenLocation();
  const currentLocation = useCurrentLocation();
  const locations = useLocations().data?.filter(({ status }) => status !== 'setup') ?? [];
  const isLive = useConnectionStatus() === 'online';
  const [isOpen, setIsOpen] = useState(false);
  // Navigating unmounts the sheet, so it waits until the sheet has closed.
  const pendingAction = useRef<() => void>(undefined);
  const title = currentLocation?.name ?? 'Home';

  function closeSheet(action?: () => void): void {
    pendingAction.current = action;
    setIsOpen(false);
  }

  return (
    <>
      <PressableScale
        aria-label={`${title}, switch location`}
        onPress={() => setIsOpen(true)}
        style={styles.title}
      >
        <Text
          variant="title"
          numberOfLines={1}
          // Beside the chevron and the bell, a 320-point screen has no room for a larger name.
          maxFontSizeMultiplier={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
          style={styles.name}
        >
          {title}
        </Text>
        <Icon name="chevron-down" size={24} color="textMuted" />
      </PressableScale>
      <Sheet
        isVisible={isOpen}
        title="Switch location"
        onClose={() => closeSheet()}
        onHidden={() => pendingAction.current?.()}
        footer={
          <Button
            label="All locations"
            variant="secondary"
            onPress={() => closeSheet(() => navigation.dispatch(StackActions.popTo('Locations')))}
          />
        }
      >
        <ListGroup>
          {locations.map((location) => {
            const { icon, statusLabel, tone } = getLocationAppearance(location, isLive);
            const isCurrent = location.id === currentLocation?.id;
            return (
              <ListRow
                key={location.id}
                title={location.name}
                subtitle={joinDetails(statusLabel, describeLocation(location))}
                accessibilityLabel={`${location.name}, ${statusLabel}${isCurrent ? ', current location' : ''}`}
                icon={icon}
                tone={tone}
                trailing={isCurrent && <Icon name="check" color="primary" />}
                hasChevron={false}
                onPress={() => closeSheet(isCurrent ? undefined : () => openLocation(location.id))}
              />
            );
          })}
        </ListGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
