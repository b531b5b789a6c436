import { expect, type Page } from '@playwright/test';
import { openApp, test } from '../../test/flows/support/preview';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_DURATION_MS = 700;
const KEYBOARD_HEIGHT_PX = 280;

/** Messages from the browser and from Vite's client. */
const FOREIGN_MESSAGE_PATTERN = /WebGL|GL Driver|\[vite\]|WebSocket/;

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

export interface AppDriver {
  /** A string must equal the accessible name. The last match is in the topmost screen or sheet. */
  tap(name: Name, role?: Role): Promise<void>;
  fill(name: Name, text: string): Promise<void>;
  closeSheet(): Promise<void>;
  /** Scrolls the last element with this text to the top of its list. */
  scrollTo(text: Name): Promise<void>;
  capture(fileName: string): Promise<void>;
  /** Captures with the viewport shortened by the height of a keyboard. */
  captureWithKeyboard(fileName: string): Promise<void>;
}

function createAppDriver(page: Page, outputDirectory: string): AppDriver {
  async function capture(fileName: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `${outputDirectory}/${fileName}.png` });
  }

  return {
    capture,
    tap: (name, role = 'button') => page.getByRole(role, { name, exact: true }).last().tap(),
    fill: (name, text) => page.getByRole('textbox', { name, exact: true }).last().fill(text),
    closeSheet: () =>
      page
        .getByRole('button', { name: 'Close', exact: true })
        .last()
        .tap({ position: { x: 8, y: 8 } }),
    scrollTo: text =>
      page
        .getByText(text, { exact: true })
        .last()
        .evaluate(element => element.scrollIntoView()),
    async captureWithKeyboard(fileName) {
      const viewport = page.viewportSize()!;
      await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT_PX });
      await capture(fileName);
      await page.setViewportSize(viewport);
    },
  };
}

/** A test that starts from a fresh install, and fails on a console error or warning. */
export const scenario = test.extend<{ app: AppDriver }>({
  app: async ({ page }, runScenario, { project }) => {
    const problems: string[] = [];
    page.on('console', message => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !FOREIGN_MESSAGE_PATTERN.test(message.text())) problems.push(message.text());
    });
    await openApp(page);
    await runScenario(createAppDriver(page, `${OUTPUT_DIRECTORY}/${project.name}`));
    expect(problems).toEqual([]);
  },
});
