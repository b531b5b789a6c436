import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createDeferred } from '../../test/support/createDeferred';
import { createTestRuntime, unlockPro } from '../../test/support/createTestRuntime';
import { placeText } from '../../test/support/placedWidgets';
import { renderApp } from '../../test/support/renderApp';

async function createRuntimeWithAds() {
  const runtime = createTestRuntime();
  runtime.services.adSlot.state.update({ hasBanner: true });
  await placeText(runtime, 'Hello');
  return { runtime, loadBanner: jest.spyOn(runtime.services.adSlot, 'loadBanner') };
}

test.each([undefined, 'TemplatePicker'])('a free user sees one banner (screen above the list: %s)', async name => {
  const { runtime } = await createRuntimeWithAds();
  await renderApp(runtime, name);
  expect(screen.getAllByLabelText('Test ad')).toHaveLength(1);
});

test('ads are not initialised for a paid user', async () => {
  const { runtime, loadBanner } = await createRuntimeWithAds();
  await unlockPro(runtime);
  await renderApp(runtime);
  expect(loadBanner).not.toHaveBeenCalled();
});

test('ads are not initialised for a buyer who has reinstalled the app', async () => {
  const { runtime, loadBanner } = await createRuntimeWithAds();
  const storeAnswer = createDeferred<boolean>();
  jest.spyOn(runtime.services.billing, 'isPaid').mockReturnValue(storeAnswer.promise);
  await renderApp(runtime);
  await act(async () => storeAnswer.resolve(true));
  expect(loadBanner).not.toHaveBeenCalled();
});

test('ads are not initialised while the Editor covers the list', async () => {
  const { runtime, loadBanner } = await createRuntimeWithAds();
  await renderApp(runtime, 'Editor', { templateId: null });
  await screen.findByRole('tab', { name: 'Layers' });
  expect(loadBanner).not.toHaveBeenCalled();
});

test('a purchase removes the banner', async () => {
  const { runtime } = await createRuntimeWithAds();
  await renderApp(runtime);
  await act(() => unlockPro(runtime));
  expect(screen.queryByLabelText('Test ad')).toBeNull();
});

test('an empty slot renders nothing', async () => {
  await renderApp(createTestRuntime(), 'TemplatePicker');
  expect(screen.queryByTestId('ad-slot')).toBeNull();
});

test('the slot has padding only once the ad has a height', async () => {
  const { runtime } = await createRuntimeWithAds();
  await renderApp(runtime);
  expect(screen.getByTestId('ad-slot').props.style).toBeFalsy();
  await fireEventAsync(screen.getByLabelText('Test ad'), 'layout', { nativeEvent: { layout: { height: 50 } } });
  expect(screen.getByTestId('ad-slot')).toHaveStyle({ paddingTop: 20 });
});
