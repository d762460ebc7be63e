import { camera } from '@league/app/adapters/camera.tsx';
import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

const permission = (status) => ({ status, granted: status === 'granted', expires: 'never' });

test.each(['undetermined', 'granted', 'denied'])('%s is read with no prompt', async (status) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(permission(status));
  expect(await camera.getAccess()).toBe(status);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test.each(['granted', 'denied'])('the prompt can end as %s', async (status) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(permission(status));
  expect(await camera.askForAccess()).toBe(status);
});

test("the viewfinder reports a QR code's text, and a camera that won't start", async () => {
  const [onScan, onFailure] = [jest.fn(), jest.fn()];
  await render(<camera.Viewfinder onScan={onScan} onFailure={onFailure} />);
  const [view] = CameraView.mock.lastCall;
  expect(view.barcodeScannerSettings.barcodeTypes).toEqual(['qr']);

  view.onBarcodeScanned({ type: 'qr', data: 'ABCD2345', cornerPoints: [] });
  expect(onScan).toHaveBeenCalledWith('ABCD2345');
  view.onMountError({ message: 'Camera component could not be rendered' });
  expect(onFailure).toHaveBeenCalled();
});
