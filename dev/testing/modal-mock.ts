import { type ModalProps, Platform } from 'react-native';

const PresetModal: typeof import('react-native').Modal = jest.requireActual(
  '@react-native/jest-preset/jest/mocks/Modal',
).default;

/** The preset's mock, plus the `onDismiss` event that iOS sends once a modal is gone. */
export default class Modal extends PresetModal {
  componentDidUpdate(previousProps: ModalProps): void {
    if (Platform.OS === 'ios' && previousProps.visible && !this.props.visible) {
      this.props.onDismiss?.();
    }
  }
}
