import { read, stat, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { createDocumentPicker } from './createDocumentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/cache', read: jest.fn(), stat: jest.fn(), unlink: jest.fn(), writeFile: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const saveFile = () => createDocumentPicker().saveDocument('Clock.json', 'application/json', Uint8Array.of(1, 2, 3));

function pickFile(size = 10) {
  pick.mockResolvedValue([{ uri: 'content://downloads/7', name: 'Clock.JSON', size }]);
  return createDocumentPicker().pickDocument();
}

beforeEach(() => {
  jest.resetAllMocks();
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/a%20b/document' }]);
  read.mockResolvedValue('AQID');
});

describe('pickDocument', () => {
  test('resolves to null when the user cancels', async () => {
    pick.mockRejectedValue(CANCELLATION);
    expect(await createDocumentPicker().pickDocument()).toBeNull();
  });

  test('reports the size without copying the file', async () => {
    expect(await pickFile()).toMatchObject({ name: 'Clock.JSON', byteCount: 10 });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('measures a copy if the provider reports no size', async () => {
    stat.mockResolvedValue({ size: 42 });
    expect((await pickFile(null)).byteCount).toBe(42);
  });

  test('reads a range of the copy, up to its end', async () => {
    expect(await (await pickFile()).readBytes(7, 100)).toEqual(Uint8Array.of(1, 2, 3));
    expect(read).toHaveBeenCalledWith('/cache/a b/document', 3, 7, 'base64');
  });

  test('reads an empty file without the copy that the library refuses to make', async () => {
    expect(await (await pickFile(0)).readBytes(0, 2)).toHaveLength(0);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('rejects a read if the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
    await expect((await pickFile()).readBytes(0, 1)).rejects.toThrow('ENOSPC');
  });

  test('deletes the directory of the copy on release', async () => {
    const document = await pickFile();
    await document.readBytes(0, 1);
    await document.release();
    expect(unlink).toHaveBeenCalledWith('/cache/a b');
  });
});

describe('saveDocument', () => {
  test('offers a temporary file under the given name', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);
    expect(await saveFile()).toBe(true);
    const [[path, base64]] = writeFile.mock.calls;
    expect(base64).toBe('AQID');
    expect(saveDocuments).toHaveBeenCalledWith({ sourceUris: [`file://${path}`], fileName: 'Clock.json', mimeType: 'application/json' });
  });

  test('deletes the temporary file when the user cancels', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);
    expect(await saveFile()).toBe(false);
    expect(unlink).toHaveBeenCalledWith(writeFile.mock.calls[0][0]);
  });

  test('rejects if the destination could not be written', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No output stream found' }]);
    await expect(saveFile()).rejects.toThrow('No output stream found');
  });
});
