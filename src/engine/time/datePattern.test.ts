import fc from 'fast-check';
import moment from 'moment-timezone';
import { formatDatePattern } from './datePattern';

const EPOCH_MS = Date.parse('2027-03-17T14:05:09Z');

test.each([
  ['en-GB', 'Wednesday 17 March'],
  ['de-DE', 'Mittwoch 17 März'],
  ['fr-CA', 'mercredi 17 mars'],
  ['es-MX', 'miércoles 17 marzo'],
  ['it-IT', 'mercoledì 17 marzo'],
  ['pt-BR', 'quarta-feira 17 março'],
  ['nl-BE', 'woensdag 17 maart'],
  ['pl-PL', 'środa 17 marca'],
  ['ru-RU', 'среда 17 марта'],
  ['tr-TR', 'Çarşamba 17 Mart'],
  ['id-ID', 'Rabu 17 Maret'],
  ['ja-JP', 'Wednesday 17 March'],
])('names in %s are %s', (locale, expected) => {
  expect(formatDatePattern(EPOCH_MS, 'UTC', 'dddd D MMMM', locale).toLowerCase()).toBe(expected.toLowerCase());
});

test('a month name on its own is not declined', () => {
  expect(formatDatePattern(EPOCH_MS, 'UTC', 'MMMM', 'ru-RU')).toBe('март');
});

test('only American English puts the month first', () => {
  expect(['en-US', 'en-AU'].map(locale => formatDatePattern(EPOCH_MS, 'UTC', 'L', locale))).toEqual([
    '03/17/2027',
    '17/03/2027',
  ]);
});

test('formatting leaves the global locale of moment at English', () => {
  formatDatePattern(EPOCH_MS, 'UTC', 'dddd', 'de-DE');
  expect(moment.locale()).toBe('en');
});

test('every token gives what a zoned moment gives, where the week rules agree', () => {
  const tokens = `M Mo MM MMM MMMM Q Qo D Do DD DDD DDDo DDDD d do dd ddd dddd e E w wo ww W Wo WW YY YYYY Y gg gggg GG
    GGGG A a H HH h hh k kk m mm s ss S SSS z Z ZZ X x L LL LLLL ll LT LTS Hmm [Day] \\D é`.split(/\s+/);
  const property = fc.property(
    fc.integer({ min: Date.parse('1950-01-01'), max: Date.parse('2100-01-01') }),
    fc.constantFrom('UTC', 'America/St_Johns', 'Asia/Kathmandu', 'Europe/Berlin', 'Pacific/Apia'),
    fc.array(fc.constantFrom(...tokens), { minLength: 1, maxLength: 6 }).map(parts => parts.join(' ')),
    fc.constantFrom(['en-US', 'en'], ['de-DE', 'de'], ['fr-FR', 'fr'], ['pl-PL', 'pl']),
    (epochMs, timeZone, pattern, [locale, momentLocale]) => {
      const expected = moment.tz(epochMs, timeZone).locale(momentLocale).format(pattern);
      expect(formatDatePattern(epochMs, timeZone, pattern, locale)).toBe(expected);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
