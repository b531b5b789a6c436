import type { Runtime } from '../runtime';
import { reconcileThemeContent } from './reconcileThemeContent';

/** The templates, fonts and icon sets that widgets or the user's templates use stay, as the user's own. */
export async function removeTheme(runtime: Runtime, themeId: string): Promise<void> {
  await runtime.repositories.themePackages.remove(themeId);
  await reconcileThemeContent(runtime);
}
