import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DeleteLocationSheet } from '@/components/locations/delete-location-sheet';
import { Button, ButtonRow, Card, CardHeader } from '@/components/ui';
import { useLocationSelection } from '@/contexts/current-location-context';
import { useManagement } from '@/hooks/use-management';
import { useSelection } from '@/hooks/use-selection';
import type { AffectedLocation } from '@/lib/api/generated/models';
import { formatCount } from '@/lib/text/format-quantity';

import { NewOwnerSheet } from './new-owner-sheet';

interface BlockingLocationsProps {
  locations: AffectedLocation[];
  /** Called whenever a location may have been transferred or deleted. */
  onChange: () => void;
}

/** The locations that block an account's deletion, each with its two ways out. */
export function BlockingLocations({ locations, onChange }: BlockingLocationsProps): ReactElement {
  const { isEnabled } = useManagement({ requiresGateway: false });
  const closeLocationTabs = useCloseLocationTabs();
  const transfer = useSelection<AffectedLocation>();
  const deletion = useSelection<AffectedLocation>();

  return (
    <>
      {locations.map((location) => (
        <Card key={location.id}>
          <CardHeader
            title={location.name}
            subtitle={formatCount(location.otherAdminCount, 'other admin')}
          />
          <ButtonRow>
            <Button
              label="Transfer"
              accessibilityLabel={`Transfer ${location.name}`}
              variant="secondary"
              isDisabled={!isEnabled}
              onPress={() => transfer.open(location)}
            />
            <Button
              label="Delete"
              accessibilityLabel={`Delete ${location.name}`}
              variant="dangerText"
              isDisabled={!isEnabled}
              onPress={() => deletion.open(location)}
            />
          </ButtonRow>
        </Card>
      ))}
      {transfer.item && (
        <NewOwnerSheet
          location={transfer.item}
          isVisible={transfer.isOpen}
          onClose={() => {
            transfer.close();
            onChange();
          }}
        />
      )}
      {deletion.item && (
        <DeleteLocationSheet
          location={deletion.item}
          isVisible={deletion.isOpen}
          onConfirm={closeLocationTabs}
          onClose={() => {
            deletion.close();
            onChange();
          }}
        />
      )}
    </>
  );
}

/** Deleting the open location returns to Locations. Closing it first keeps the user on this screen. */
function useCloseLocationTabs(): (locationId: string) => void {
  const navigation = useNavigation();
  const { locationId: openLocationId, selectLocation } = useLocationSelection();

  return (locationId) => {
    if (locationId !== openLocationId) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => name !== 'Tabs');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
    selectLocation(null);
  };
}
