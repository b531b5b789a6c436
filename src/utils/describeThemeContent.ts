import { formatCount } from './formatCount';

type ThemeContent = Readonly<Record<'templates' | 'fonts' | 'iconSets', readonly unknown[]>>;

/** `3 designs · 1 font`; a kind that the theme lacks is left out. */
export function describeThemeContent({ templates, fonts, iconSets }: ThemeContent): string {
  const counts = [
    [templates.length, 'design'],
    [fonts.length, 'font'],
    [iconSets.length, 'icon set'],
  ] as const;
  return counts
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun))
    .join(' · ');
}
