import { formatDatePattern, isDateOnlyPattern } from '../../time/datePattern';
import { formatBytes, formatNumberPattern, formatWords, type NumberPattern } from '../numberFormats';
import type { DateTimeValue } from '../values';
import { defineFunction, type TypedFunction } from './functionDeclaration';
import { DATE_PATTERN, DATE_TIME, NUMBER, NUMBER_PATTERN } from './parameters';

export const FORMAT_NUMBER = defineFunction<[number, NumberPattern]>({
  name: 'formatNumber',
  group: 'Format',
  parameterNames: ['number', 'pattern'],
  description: 'Number with fixed digits',
  example: 'formatNumber(7, "00.0")',
  parameterTypes: [NUMBER, NUMBER_PATTERN],
  compute: ([value, pattern], { locale }) => formatNumberPattern(value, pattern, locale),
});

export const FORMAT_WORDS = defineFunction<[number]>({
  name: 'formatWords',
  group: 'Format',
  parameterNames: ['number'],
  description: 'Number in words',
  example: 'formatWords(42)',
  parameterTypes: [NUMBER],
  compute: ([value], { locale }) => formatWords(value, locale),
});

export const FORMAT_DATE = defineFunction<[DateTimeValue, string]>({
  name: 'formatDate',
  group: 'Format',
  parameterNames: ['date', 'pattern'],
  description: 'Date in a pattern',
  example: 'formatDate({time.now}, "D MMMM")',
  parameterTypes: [DATE_TIME, DATE_PATTERN],
  compute: ([date, pattern], { locale }) => formatDatePattern(date.epochMs, date.timeZone, pattern, locale),
  getTimeOfDayUse: pattern => (isDateOnlyPattern(String(pattern)) ? 'ignored' : 'read'),
});

export const FORMAT_FUNCTIONS: readonly TypedFunction[] = [
  FORMAT_NUMBER,
  FORMAT_WORDS,
  FORMAT_DATE,
  defineFunction<[number]>({
    name: 'formatBytes',
    group: 'Format',
    parameterNames: ['bytes'],
    description: 'Size in kB, MB or GB',
    example: 'formatBytes(1500000000)',
    parameterTypes: [NUMBER],
    compute: ([byteCount], { locale }) => formatBytes(byteCount, locale),
  }),
];
