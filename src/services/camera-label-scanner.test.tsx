import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { cameraLabelScanner } from './camera-label-scanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: () => null,
}));

test.each([
  ['iOS', { data: 'WIFI:S:Home;;' }],
  ['Android', { data: 'Home', raw: 'WIFI:S:Home;;' }],
])('reports the unchanged payload of a scan from %s', (_system, result) => {
  const onScan = jest.fn();
  render(<cameraLabelScanner.Preview isTorchOn={false} onScan={onScan} onError={jest.fn()} />);

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', result);

  expect(onScan).toHaveBeenCalledWith('WIFI:S:Home;;');
});

test('reports a refused permission', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await cameraLabelScanner.requestPermission()).toBe(false);
});
