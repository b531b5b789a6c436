import { useMemo } from 'react';
import type { Font, IconSet } from '../../types/assets';
import type { Template } from '../../types/template';
import type { ThemeManifest } from '../../types/themePackage';
import { useStoredData } from '../useStoredData';

export interface InstalledTheme extends ThemeManifest {
  readonly templates: readonly Template[];
  readonly fonts: readonly Font[];
  readonly iconSets: readonly IconSet[];
}

function selectByIds<Item extends { readonly id: string }>(items: readonly Item[], ids: readonly string[]): Item[] {
  const itemsById = new Map(items.map(item => [item.id, item]));
  return ids.flatMap(id => itemsById.get(id) ?? []);
}

/** The installed packages by name, each with only the content that its record lists. */
export function useThemes(): readonly InstalledTheme[] {
  const themePackages = useStoredData('themePackages');
  const templates = useStoredData('templates');
  const fonts = useStoredData('fonts');
  const iconSets = useStoredData('iconSets');

  return useMemo(
    () =>
      themePackages
        .map(theme => ({
          id: theme.id,
          name: theme.name,
          author: theme.author,
          templates: selectByIds(
            templates,
            theme.templates.map(({ id }) => id),
          ),
          fonts: selectByIds(fonts, theme.fontIds),
          iconSets: selectByIds(iconSets, theme.iconSetIds),
        }))
        .sort((first, second) => (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1)),
    [themePackages, templates, fonts, iconSets],
  );
}
