import { createMemo } from '../../utils/createMemo';
import { getLanguage } from '../locale/languages';
import { createWallMoment, getLocaleData } from '../locale/momentLocales';
import { getDayOfYear, getWeekdayIndex } from './calendarDates';
import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from './timeUnits';
import { getWeekOfYear, getWeekRule, ISO_WEEK_RULE } from './weekRule';
import { getZoneAbbreviation, toWallMs } from './zones';

interface FormatInput {
  readonly epochMs: number;
  readonly timeZone: string;
  readonly locale: string;
  /** Its UTC fields are the local date and time. */
  readonly wallDate: Date;
}

type TokenFormatter = (input: FormatInput) => string;

// The token sets of moment's `format`. The last alternative takes any other character.
const TOKEN_PATTERN =
  /\[[^[\]]*\]|\\[^]|Mo|M{1,4}|Do|DDDo|D{1,4}|d{2,4}|do?|w[ow]?|W[oW]?|Qo?|N{1,5}|Y{4,6}|YY?|y{2,4}|yo?|gg(?:ggg?)?|GG(?:GGG?)?|[eEaAxX]|hh?|HH?|kk?|mm?|ss?|S{1,9}|zz?|ZZ?|[^]/g;
const LOCALIZED_TOKEN_PATTERN = /\[[^[\]]*\]|\\[^]|LTS?|L{1,4}|l{1,4}/g;
const MOMENT_TOKEN_PATTERN = /^[MDdwWQNYyGEaAhHkmsS]/;
const TIME_OF_DAY_TOKEN_PATTERN = /^[aAhHkmsSxXzZ]/;

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

function getDay({ wallDate }: FormatInput): number {
  return Math.floor(wallDate.getTime() / MS_PER_DAY);
}

function getLocalWeek(input: FormatInput): { readonly week: number; readonly year: number } {
  return getWeekOfYear(getDay(input), getWeekRule(input.locale));
}

function formatOffset({ epochMs, wallDate }: FormatInput, separator: string): string {
  const offsetMin = Math.round((wallDate.getTime() - epochMs) / MS_PER_MINUTE);
  const sizeMin = Math.abs(offsetMin);
  return `${offsetMin < 0 ? '-' : '+'}${padNumber(Math.floor(sizeMin / 60), 2)}${separator}${padNumber(sizeMin % 60, 2)}`;
}

function formatWeekOrdinal(input: FormatInput): string {
  // moment's type omits the second parameter, which selects the grammatical gender.
  const localeData: { ordinal(value: number, token: string): string } = getLocaleData(
    getLanguage(input.locale).momentLocale,
  );
  return localeData.ordinal(getLocalWeek(input).week, 'w');
}

/**
 * Tokens that bypass moment: those that need the zone or the region's week rule, which a UTC moment lacks, and the
 * plain numbers of clocks and calendar grids, for which creating a moment would be most of the cost.
 */
const DIRECT_FORMATTERS = new Map<string, TokenFormatter>([
  ['YYYY', ({ wallDate }) => padNumber(wallDate.getUTCFullYear(), 4)],
  ['M', ({ wallDate }) => String(wallDate.getUTCMonth() + 1)],
  ['MM', ({ wallDate }) => padNumber(wallDate.getUTCMonth() + 1, 2)],
  ['D', ({ wallDate }) => String(wallDate.getUTCDate())],
  ['DD', ({ wallDate }) => padNumber(wallDate.getUTCDate(), 2)],
  ['DDD', input => String(getDayOfYear(getDay(input)))],
  ['d', ({ wallDate }) => String(wallDate.getUTCDay())],
  ['E', input => String(getWeekdayIndex(getDay(input), ISO_WEEK_RULE.firstDay) + 1)],
  ['H', ({ wallDate }) => String(wallDate.getUTCHours())],
  ['HH', ({ wallDate }) => padNumber(wallDate.getUTCHours(), 2)],
  ['h', ({ wallDate }) => String(wallDate.getUTCHours() % 12 || 12)],
  ['m', ({ wallDate }) => String(wallDate.getUTCMinutes())],
  ['mm', ({ wallDate }) => padNumber(wallDate.getUTCMinutes(), 2)],
  ['e', input => String(getWeekdayIndex(getDay(input), getWeekRule(input.locale).firstDay))],
  ['w', input => String(getLocalWeek(input).week)],
  ['ww', input => padNumber(getLocalWeek(input).week, 2)],
  ['wo', formatWeekOrdinal],
  ['gg', input => padNumber(getLocalWeek(input).year % 100, 2)],
  ['gggg', input => padNumber(getLocalWeek(input).year, 4)],
  ['ggggg', input => padNumber(getLocalWeek(input).year, 5)],
  ['X', ({ epochMs }) => String(Math.floor(epochMs / MS_PER_SECOND))],
  ['x', ({ epochMs }) => String(epochMs)],
  ['Z', input => formatOffset(input, ':')],
  ['ZZ', input => formatOffset(input, '')],
  ['z', ({ epochMs, timeZone }) => getZoneAbbreviation(epochMs, timeZone)],
  ['zz', ({ epochMs, timeZone }) => getZoneAbbreviation(epochMs, timeZone)],
]);

/** Replaces `L`, `LT` and the like with the language's own patterns. */
function expandPattern(pattern: string, momentLocale: string): string {
  return pattern.replace(LOCALIZED_TOKEN_PATTERN, token =>
    /^[Ll]/.test(token) ? getLocaleData(momentLocale).longDateFormat(token as 'L') : token,
  );
}

function splitTokens(pattern: string): string[] {
  return pattern.match(TOKEN_PATTERN) ?? [];
}

function compileToken(token: string, pattern: string, momentLocale: string): TokenFormatter {
  const directFormatter = DIRECT_FORMATTERS.get(token);
  if (directFormatter !== undefined) {
    return directFormatter;
  }
  if (!MOMENT_TOKEN_PATTERN.test(token)) {
    const text = token.length === 1 ? token : token.slice(1, token.startsWith('[') ? -1 : undefined);
    return () => text;
  }

  return ({ wallDate }) => {
    const wallMoment = createWallMoment(wallDate.getTime(), momentLocale);
    // Some languages decline a name by what surrounds it, so these tokens need the whole pattern.
    switch (token) {
      case 'MMMM':
        return wallMoment.localeData().months(wallMoment, pattern);
      case 'MMM':
        return wallMoment.localeData().monthsShort(wallMoment, pattern);
      case 'dddd':
        return wallMoment.localeData().weekdays(wallMoment, pattern);
      default:
        return wallMoment.format(token);
    }
  };
}

function compilePattern(pattern: string, momentLocale: string): TokenFormatter[] {
  const expandedPattern = expandPattern(pattern, momentLocale);
  return splitTokens(expandedPattern).map(token => compileToken(token, expandedPattern, momentLocale));
}

const patternMemo = createMemo<readonly TokenFormatter[]>(64);

/** Formats an instant with a moment pattern. Week tokens follow the region of `locale`. */
export function formatDatePattern(epochMs: number, timeZone: string, pattern: string, locale: string): string {
  const { momentLocale } = getLanguage(locale);
  const formatters = patternMemo(`${momentLocale} ${pattern}`, () => compilePattern(pattern, momentLocale));
  const input = { epochMs, timeZone, locale, wallDate: new Date(toWallMs(epochMs, timeZone)) };
  return formatters.map(formatToken => formatToken(input)).join('');
}

/** Returns true if the formatted text depends only on the calendar date. */
export function isDateOnlyPattern(pattern: string): boolean {
  return !splitTokens(expandPattern(pattern, 'en')).some(token => TIME_OF_DAY_TOKEN_PATTERN.test(token));
}
