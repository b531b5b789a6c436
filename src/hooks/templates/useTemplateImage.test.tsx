import { act, waitFor } from '@testing-library/react-native';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { renderAppHook } from '../../../test/support/renderAppHook';
import { createTemplate } from '../../../test/support/templates';
import { useTemplateImage } from './useTemplateImage';

const TEMPLATE = createTemplate([{ id: 'text', kind: 'text', props: { text: 'Hello' } }]);

test('an unchanged image returns after a failed draw', async () => {
  const runtime = createTestRuntime();
  const getImage = await renderAppHook(runtime, () =>
    useTemplateImage(TEMPLATE, { size: TEMPLATE, displayWidthDp: 100, allowsExampleData: false }),
  );
  await waitFor(() => expect(getImage()).not.toBeNull());

  jest.spyOn(runtime.renderer, 'loadScene').mockRejectedValueOnce(new Error('load failed'));
  await act(runtime.widgetRefresher.refreshAfterChange);
  await waitFor(() => expect(getImage()).toBe('failed'));

  await act(runtime.widgetRefresher.refreshAfterChange);
  await waitFor(() => expect(getImage()).toMatchObject({ description: 'Hello' }));
});

test('other tasks run between the encodings of two images', async () => {
  const runtime = createTestRuntime();
  const events: string[] = [];
  jest.spyOn(runtime.renderer, 'encodeScene').mockImplementation(() => {
    events.push('encoding');
    setTimeout(() => events.push('other task'));
    return '';
  });
  await renderAppHook(runtime, () => [
    useTemplateImage(TEMPLATE, { size: TEMPLATE, displayWidthDp: 100, allowsExampleData: false }),
    useTemplateImage(TEMPLATE, { size: TEMPLATE, displayWidthDp: 200, allowsExampleData: false }),
  ]);
  await waitFor(() => expect(events).toEqual(['encoding', 'other task', 'encoding', 'other task']));
});
