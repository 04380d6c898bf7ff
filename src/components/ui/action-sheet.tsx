import type { ReactElement } from 'react';

import type { IconName } from './icon';
import { ListGroup } from './list-group';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  subtitle?: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  actions: readonly SheetAction[];
  /** Also called before the `onPress` of the chosen action. */
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
