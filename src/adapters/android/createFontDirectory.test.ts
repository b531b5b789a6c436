import { pickDirectory, releaseLongTermAccess } from '@react-native-documents/picker';
import { MAX_ASSET_FILE_BYTES } from '../../constants/limits';
import { createFontDirectory } from './createFontDirectory';
import NativeFontDirectory from './specs/NativeFontDirectory';

jest.mock('@react-native-documents/picker', () => ({
  pickDirectory: jest.fn(),
  releaseLongTermAccess: jest.fn(),
  isErrorWithCode: (error: object) => 'code' in error,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));
jest.mock('./specs/NativeFontDirectory', () => ({
  __esModule: true,
  default: { readDirectoryName: jest.fn(async () => 'Fonts'), readFile: jest.fn(async () => 'AQID') },
}));

const uri = 'content://documents/tree/primary%3AFonts';

test('picks a directory with long-term access', async () => {
  jest.mocked(pickDirectory).mockResolvedValue({ uri, bookmarkStatus: 'success', bookmark: '' });
  expect(await createFontDirectory().pickDirectory()).toEqual({ uri, name: 'Fonts' });
  expect(pickDirectory).toHaveBeenLastCalledWith({ requestLongTermAccess: true });
});

test('resolves to null if the user cancels', async () => {
  jest.mocked(pickDirectory).mockRejectedValue(Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' }));
  expect(await createFontDirectory().pickDirectory()).toBeNull();
});

test('rejects if the grant cannot be persisted', async () => {
  jest.mocked(pickDirectory).mockResolvedValue({ uri, bookmarkStatus: 'error', bookmarkError: 'Refused' });
  await expect(createFontDirectory().pickDirectory()).rejects.toThrow('Refused');
});

test('releases the grant', async () => {
  await createFontDirectory().releaseDirectory(uri);
  expect(releaseLongTermAccess).toHaveBeenCalledWith([uri]);
});

test('reads at most one byte past the size limit', async () => {
  expect(await createFontDirectory().readFile(uri, 'font')).toEqual(Uint8Array.of(1, 2, 3));
  expect(NativeFontDirectory.readFile).toHaveBeenCalledWith(uri, 'font', MAX_ASSET_FILE_BYTES + 1);
});
