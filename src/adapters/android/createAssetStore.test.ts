import { readFileAssets } from '@dr.pogodin/react-native-fs';
import { createAssetStore } from './createAssetStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({ readFileAssets: jest.fn() }));

test('reads the bytes of an Android asset', async () => {
  jest.mocked(readFileAssets).mockResolvedValue('AP+A');
  expect([...(await createAssetStore().readAsset('fonts/a.ttf'))]).toEqual([0, 255, 128]);
  expect(readFileAssets).toHaveBeenCalledWith('fonts/a.ttf', 'base64');
});

test('rejects if the asset does not exist', async () => {
  jest.mocked(readFileAssets).mockRejectedValue(new Error('ENOENT'));
  await expect(createAssetStore().readAsset('fonts/missing.ttf')).rejects.toThrow('ENOENT');
});
