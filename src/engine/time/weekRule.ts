import { createMemo } from '../../utils/createMemo';
import { parseLocaleTag } from '../locale/localeTag';
import { getDayOfYear, getWeekdayIndex, toCalendarDate } from './calendarDates';
import { DAYS_PER_WEEK } from './timeUnits';

export interface WeekRule {
  /** 0 is Sunday. */
  readonly firstDay: number;
  /** The number of days of the new year that week 1 must contain. */
  readonly minDays: number;
}

export const ISO_WEEK_RULE: WeekRule = { firstDay: 1, minDays: 4 };

const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

// Data: Unicode CLDR 49, supplemental week data (Unicode License v3). Other regions use Monday and one day.
const REGIONS_BY_FIRST_WEEKDAY = {
  fri: 'MV',
  sat: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY',
  sun: `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE
    PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW`,
};
const FOUR_DAY_REGIONS = `AD AN AT AX BE BG CH CZ DE DK EE ES FI FJ FO FR GB GF GG GI GP GR HU IE IM IS IT JE LI LT LU
  MC MQ NL NO PL PT RE RU SE SJ SK SM VA`;

/** CLDR's likely region of each supported language whose code differs from that region's. */
const LIKELY_REGIONS = new Map([
  ['en', 'US'],
  ['pt', 'BR'],
]);

const weekRuleMemo = createMemo<WeekRule>(4);

function findWeekRule(locale: string): WeekRule {
  const tag = parseLocaleTag(locale);
  const region = tag.region ?? LIKELY_REGIONS.get(tag.language) ?? tag.language.toUpperCase();
  const [regionalWeekday = 'mon'] =
    Object.entries(REGIONS_BY_FIRST_WEEKDAY).find(([, regions]) => regions.includes(region)) ?? [];
  const preferredDay = WEEKDAY_KEYS.indexOf(tag.firstWeekday ?? '');
  return {
    firstDay: preferredDay >= 0 ? preferredDay : WEEKDAY_KEYS.indexOf(regionalWeekday),
    minDays: FOUR_DAY_REGIONS.includes(region) ? 4 : 1,
  };
}

/** Returns the rule of the locale's region. moment's own rules follow the language, so `en-DE` would be American. */
export function getWeekRule(locale: string): WeekRule {
  return weekRuleMemo(locale, findWeekRule);
}

export function getWeekStartDay(epochDay: number, rule: WeekRule): number {
  return epochDay - getWeekdayIndex(epochDay, rule.firstDay);
}

export function getWeekOfYear(epochDay: number, rule: WeekRule): { readonly week: number; readonly year: number } {
  // A week belongs to the year that holds its last `minDays` days.
  const decidingDay = getWeekStartDay(epochDay, rule) + DAYS_PER_WEEK - rule.minDays;
  return { week: Math.ceil(getDayOfYear(decidingDay) / DAYS_PER_WEEK), year: toCalendarDate(decidingDay).year };
}
