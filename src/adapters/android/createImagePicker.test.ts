import { read, unlink } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { createImagePicker } from './createImagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: jest.fn(async () => ({ size: 3 })),
  read: jest.fn(async () => 'AQID'),
  unlink: jest.fn(),
}));

async function pickPhoto() {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///cache/a%20b.jpg', fileName: 'a.jpg' }] });
  return (await createImagePicker().pickImage())!;
}

test('sets no option that makes the library decode the image', async () => {
  await pickPhoto();
  expect(launchImageLibrary).toHaveBeenLastCalledWith({ mediaType: 'photo', selectionLimit: 1 });
});

test('reads no further than the end of the file', async () => {
  expect(await (await pickPhoto()).readBytes(0, 1000)).toEqual(Uint8Array.of(1, 2, 3));
  expect(read).toHaveBeenLastCalledWith('/cache/a b.jpg', 3, 0, 'base64');
});

test("release deletes the library's copy", async () => {
  await (await pickPhoto()).release();
  expect(unlink).toHaveBeenCalledWith('/cache/a b.jpg');
});

test('resolves to null if the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
  expect(await createImagePicker().pickImage()).toBeNull();
});

test('rejects if the library reports an error', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });
  await expect(createImagePicker().pickImage()).rejects.toThrow('Activity error');
});
