import type { Frame } from '../../types/frame';
import { createWidgetHost } from './createWidgetHost';
import NativeWidgetHost from './specs/NativeWidgetHost';

jest.mock('./specs/NativeWidgetHost', () => ({
  publishFrame: jest.fn(),
  requestPin: jest.fn(),
  onLaunchRequest: jest.fn(),
}));

const nativeModule = jest.mocked(NativeWidgetHost);
const FRAME: Frame = {
  variants: [{ widthDp: 320, heightDp: 160, image: { type: 'unchanged' }, tapRegions: [] }],
  description: '09:41 "Lisbon"',
  backgroundTap: null,
};

test('sends the frame as JSON', async () => {
  await createWidgetHost().publishFrame(12, FRAME);
  const [hostId, frameJson] = nativeModule.publishFrame.mock.lastCall!;
  expect([hostId, JSON.parse(frameJson)]).toEqual([12, FRAME]);
});

test.each([
  [true, 'published'],
  [false, 'baseImageMissing'],
])('maps the native result %s to %s', async (isPublished, expectedResult) => {
  nativeModule.publishFrame.mockResolvedValue(isPublished);
  expect(await createWidgetHost().publishFrame(12, FRAME)).toBe(expectedResult);
});

test('passes the width before the height in a pin request', async () => {
  await createWidgetHost().requestPin('glance', { widthDp: 320, heightDp: 160 }, 'cG5n');
  expect(nativeModule.requestPin).toHaveBeenCalledWith('glance', 320, 160, 'cG5n');
});

test('notifies of launch requests until the listener unsubscribes', () => {
  const nativeListeners = new Set<() => void>();
  (nativeModule.onLaunchRequest as jest.Mock).mockImplementation(nativeListener => {
    nativeListeners.add(nativeListener);
    return { remove: () => nativeListeners.delete(nativeListener) };
  });
  const emitEvent = () => nativeListeners.forEach(nativeListener => nativeListener());
  const listener = jest.fn();

  const unsubscribe = createWidgetHost().subscribeToLaunchRequests(listener);
  emitEvent();
  unsubscribe();
  emitEvent();

  expect(listener).toHaveBeenCalledTimes(1);
});
