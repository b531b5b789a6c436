import { test as baseTest, expect, type Page } from '@playwright/test';

// The first load waits for Vite to bundle the dependencies.
const FIRST_LOAD_TIMEOUT_MS = 120_000;

/** Fails a test whose page throws an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export async function waitForApp(page: Pick<Page, 'getByRole'>) {
  await page.getByRole('button', { name: 'New widget' }).waitFor({ timeout: FIRST_LOAD_TIMEOUT_MS });
}

/** Opens the app alone, as on a fresh install. The simulated clock stands at 09:41; `window.preview` holds the fakes. */
export async function openApp(page: Page) {
  await page.goto('/app.html');
  await waitForApp(page);
}

/** Places a widget as the launcher does, then chooses a template in the picker. */
export async function placeWidget(page: Page, templateName: string, size = { widthDp: 360, heightDp: 170 }) {
  const hostId = await page.evaluate(widgetSize => window.preview.services.widgetHost.placeWidget([widgetSize]), size);
  await chooseTemplate(page, templateName);
  return hostId;
}

/** Opens a template from the picker, which must be the current screen. */
export async function chooseTemplate(page: Pick<Page, 'getByRole'>, templateName: string) {
  if (templateName !== 'Blank') {
    await page.getByRole('button', { name: 'Search', exact: true }).tap();
    await page.getByRole('textbox', { name: 'Search designs' }).fill(templateName);
  }
  await page.getByRole('button', { name: templateName, exact: true }).tap();
}
