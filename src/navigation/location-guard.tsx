import { Fragment, type PropsWithChildren, type ReactElement } from 'react';

import { useLocationSelection } from '@/contexts/current-location-context';

/** Renders a screen only while a location is open, and never carries its state to another one. */
export function LocationGuard({ children }: PropsWithChildren): ReactElement | null {
  const { locationId } = useLocationSelection();
  return locationId === null ? null : <Fragment key={locationId}>{children}</Fragment>;
}
