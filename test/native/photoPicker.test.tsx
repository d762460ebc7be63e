import { photoPicker } from '@league/app/adapters/photoPicker.ts';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function choose(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///saved.${format}`, base64: '/9j/' });
  const editor = {
    resize: jest.fn(),
    renderAsync: jest.fn(async () => ({ saveAsync, release: jest.fn() })),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(editor);
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///IMG_1.HEIC', mimeType: 'image/heic', width, height }],
  });
  return editor;
}

test('a denied library is never opened', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false, status: 'denied' });
  expect(await photoPicker.pick('match')).toBe('denied');
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('closing the library picks nothing', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.pick('match')).toBe('cancelled');
});

test.each([
  [4032, 3024, [{ width: 1600 }]],
  [3024, 4032, [{ height: 1600 }]],
  [800, 600, []],
])('a HEIC of %i by %i becomes a JPEG within 1600 pixels', async (width, height, resizes) => {
  const editor = choose(width, height);
  const { uri, bytes } = await photoPicker.pick('match');
  expect([uri, ...bytes]).toEqual(['file:///saved.jpeg', 0xff, 0xd8, 0xff]);
  expect(editor.resize.mock.calls.flat()).toEqual(resizes);
});

test("a file that the phone can't decode is unreadable", async () => {
  choose(800, 600).renderAsync.mockRejectedValue(new Error('Could not load the image'));
  expect(await photoPicker.pick('match')).toBe('unreadable');
});
