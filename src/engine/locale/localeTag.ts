export interface LocaleTag {
  /** Lower case. */
  readonly language: string;
  /** Upper case; null if the tag has no region. */
  readonly region: string | null;
  /** The `fw` Unicode extension (`mon`, `sun`, ...), which Android's regional preferences add. */
  readonly firstWeekday: string | null;
}

const TAG_PATTERN = /^([a-z]{2,3})(?:-[a-z]{4})?(?:-([a-z]{2}|\d{3}))?(?:-|$)/;
const FIRST_WEEKDAY_PATTERN = /-u-(?:.+-)?fw-([a-z]{3})/;

/** Parses a BCP 47 tag. A malformed tag is read as `en`. */
export function parseLocaleTag(locale: string): LocaleTag {
  const tag = locale.toLowerCase().replace(/_/g, '-');
  const [, language = 'en', region] = TAG_PATTERN.exec(tag) ?? [];
  return {
    language,
    region: region?.toUpperCase() ?? null,
    firstWeekday: FIRST_WEEKDAY_PATTERN.exec(tag)?.[1] ?? null,
  };
}
