import { createAutomation } from './createAutomation';
import NativeAutomation from './specs/NativeAutomation';

jest.mock('./specs/NativeAutomation', () => ({ listVariables: jest.fn(), deleteVariables: jest.fn() }));

const nativeModule = jest.mocked(NativeAutomation);

test('converts the update time to ISO 8601', async () => {
  nativeModule.listVariables.mockResolvedValue([{ name: 'steps', value: '007', updatedAtMs: Date.UTC(2027, 0, 10, 9) }]);
  expect(await createAutomation().listVariables()).toEqual([
    { name: 'steps', value: '007', updatedAt: '2027-01-10T09:00:00.000Z' },
  ]);
});

test('rejects if the scheduler process cannot delete the variables', async () => {
  nativeModule.deleteVariables.mockRejectedValue(new Error('Command failed'));
  await expect(createAutomation().deleteVariables(['steps'])).rejects.toThrow('Command failed');
});
