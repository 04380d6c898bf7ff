import { useNavigation, usePreventRemove } from '@react-navigation/native';

// The header's button and Android's back button send GO_BACK; the iOS swipe sends POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Routes every way of going back to `onBack`. Without it, going back leaves the screen. */
export function useStepBack(
  onBack: (() => void) | undefined,
  isLeaving = (): boolean => false,
): void {
  const navigation = useNavigation();
  usePreventRemove(onBack !== undefined, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type) && !isLeaving()) onBack?.();
    else navigation.dispatch(action);
  });
}
