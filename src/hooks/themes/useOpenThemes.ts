import { usePaidGate } from '../billing/usePaidGate';
import { useAppNavigation } from '../useAppNavigation';
import { useStoredData } from '../useStoredData';

/** Opens the Theme browser. It needs Pro unless a package is installed, which a lapsed user can still view and remove. */
export function useOpenThemes(): () => void {
  const navigation = useAppNavigation();
  const { runIfPaid } = usePaidGate();
  const hasThemes = useStoredData('themePackages').length > 0;
  const openBrowser = (): void => navigation.navigate('ThemeBrowser');
  return hasThemes ? openBrowser : () => runIfPaid(openBrowser);
}
