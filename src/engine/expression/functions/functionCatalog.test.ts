import { createScope, describeError, displaySource, evaluateSource } from '../../../../test/support/expressions';
import { FUNCTIONS } from './functionCatalog';

function testCalls(title: string, cases: [string, string][]) {
  test.each(cases)(`${title}: %s is %s`, (call, expected) => {
    expect(displaySource(`$${call}$`)).toBe(expected);
  });
}

function testDateCalls(cases: [string, string][]) {
  test.each(cases)('%s is %s in London', (call, expected) => {
    expect(displaySource(`$formatDate(${call}, "YYYY-MM-DD HH:mm")$`)).toBe(expected);
  });
}

test.each(FUNCTIONS.map(({ example }) => example))('the example %s has a result', example => {
  expect(describeError(`$${example}$`)).toBeNull();
  expect(evaluateSource(`$${example}$`)).not.toBeNull();
});

test.each(FUNCTIONS.filter(({ name }) => name !== 'joinText'))('$name of null is null', ({ name, parameterNames }) => {
  expect(evaluateSource(`$${name}(${parameterNames.map(() => '{auto.unset}').join()})$`)).toBeNull();
});

testCalls('maths', [
  ['MIN(3)', '3'],
  ['max(3, 8, -1)', '8'],
  ['round(2.5)', '3'],
  ['round(-2.5)', '-3'],
  ['round(1.005, 2)', '1.01'],
  ['round(1250, -2)', '1300'],
  ['round(1.5, 400)', '1.5'],
  ['floor(-0.5)', '-1'],
  ['ceil(-0.5)', '0'],
  ['abs(-2)', '2'],
  ['sqrt(-4)', '--'],
  ['log(100)', '2'],
  ['clamp(-5, 0, 10)', '0'],
  ['sin(30) == 0.5', 'true'],
  ['cos(90) == 0', 'true'],
  ['tan(45) == 1', 'true'],
  ['tan(90)', '--'],
]);

testCalls('text', [
  ['joinText(1.234, "/", true, "/", {time.now}, "/", {auto.unset})', '1.23/true/14:05/--'],
  ['toUpperCase("café")', 'CAFÉ'],
  ['toLowerCase("ÀB")', 'àb'],
  ['sliceText("a🔋b", 2, 1)', '🔋'],
  ['sliceText("abc", 2, 9)', 'bc'],
  ['sliceText("abc", 0, 2)', 'a'],
  ['sliceText("abc", 1, -1)', ''],
  ['sliceText(2027, 3, 2)', '27'],
  ['containsText("Straße", "STRA")', 'true'],
  ['containsText("abc", ".")', 'false'],
]);

testCalls('format', [
  ['formatNumber(7, "000")', '007'],
  ['formatNumber(-7.25, "00.0")', '-07.3'],
  ['formatNumber(-0.04, "0.0")', '0.0'],
  ['formatNumber(1234, "0")', '1234'],
  ['formatNumber(10^-7, "0.00000000")', '0.00000010'],
  ['formatWords(122.5)', 'one hundred twenty-three'],
  ['formatWords(-0.4)', 'zero'],
  ['formatWords(-1)', '--'],
  ['formatWords(999999.5)', '--'],
  ['formatBytes(0)', '0 B'],
  ['formatBytes(12040)', '12 kB'],
  ['formatBytes(999949)', '999.9 kB'],
  ['formatBytes(999950)', '1 MB'],
  ['formatBytes(2.5 * 10^12)', '2.5 TB'],
]);

test.each([
  ['de-AT', 42, 'zweiundvierzig'],
  ['fr-FR', 80, 'quatre-vingts'],
  ['es-ES', 21_000, 'veintiún mil'],
  ['es-ES', 31_001, 'treinta y un mil uno'],
  ['it-IT', 42, 'quarantadue'],
  ['pt-PT', 16, 'dezasseis'],
  ['pt-BR', 16, 'dezesseis'],
  ['nl-NL', 41, 'eenenveertig'],
  ['pl-PL', 42, 'czterdzieści dwa'],
  ['ru-RU', 42, 'сорок два'],
  ['tr-TR', 42, 'kırk iki'],
  ['id-ID', 42, 'empat puluh dua'],
  ['ja-JP', 42, 'forty-two'],
])('in %s, %d in words is %s', (locale, value, expected) => {
  expect(displaySource(`$formatWords(${value})$`, { locale })).toBe(expected);
});

testDateCalls([
  ['addTime({time.now}, 1.5, "Hours")', '2027-03-17 15:35'],
  ['addTime({time.now}, -6, "minute")', '2027-03-17 13:59'],
  ['addTime({time.now}, 2, "weeks")', '2027-03-31 14:05'],
  ['addTime({time.now}, 14 * 24, "hours")', '2027-03-31 15:05'],
  ['addTime("2027-01-31", 1, "month")', '2027-02-28 00:00'],
  ['addTime("2027-01-31", -2, "months")', '2026-11-30 00:00'],
  ['addTime("2028-02-29T08:00", 1, "year")', '2029-02-28 08:00'],
  ['addTime("2027-03-27T01:30", 1, "day")', '2027-03-28 02:30'],
  ['addTime({time.now}, 10^9, "years")', '--'],
  ['addTime({time.now}, -10^300, "days")', '--'],
  ['getPeriodStart({time.now}, "hour")', '2027-03-17 14:00'],
  ['getPeriodStart({time.now}, "day")', '2027-03-17 00:00'],
  ['getPeriodStart({time.now}, "week")', '2027-03-15 00:00'],
  ['getPeriodStart("2027-04-10", "month")', '2027-04-01 00:00'],
  ['getPeriodStart({time.now}, "year")', '2027-01-01 00:00'],
  ['getPeriodStart(convertTimeZone({time.now}, "Asia/Kathmandu"), "hour")', '2027-03-17 19:00'],
  ['convertTimeZone({time.now}, "pacific/auckland")', '2027-03-18 03:05'],
  ['"01-05"', '2028-01-05 00:00'],
]);

test('the day after a skipped midnight starts at midnight', () => {
  expect(displaySource('$addTime("2027-09-05", 1, "day")$', { timeZone: 'America/Santiago' })).toBe('00:00');
});

testCalls('difference', [
  ['getTimeDifference("2027-03-17T23:59", "2027-03-18T00:01", "days")', '1'],
  ['getTimeDifference({time.now}, convertTimeZone({time.now}, "Pacific/Auckland"), "days")', '1'],
  ['getTimeDifference("2027-03-17T10:00", "2027-03-17T08:01", "hours")', '-1'],
  ['getTimeDifference("2027-03-28", "2027-03-29", "hours")', '23'],
  ['getTimeDifference("2027-03-22", "2027-03-29", "weeks")', '1'],
  ['getTimeDifference("2027-01-15", "2027-03-14", "months")', '1'],
  ['getTimeDifference("1990-03-18", {time.now}, "years")', '36'],
  ['getTimeDifference({time.now}, "1990-03-17", "years")', '-37'],
]);

test('a variable that holds no date gives null', () => {
  expect(displaySource('$formatDate({var.day}, "D")$', { scope: createScope({ day: ['date', ''] }) })).toBe('--');
});

testCalls('colour', [
  ['setAlpha("#11223344", 0.5)', '#80223344'],
  ['setAlpha("#aabbcc", 7)', '#FFAABBCC'],
  ['mixColors("#00000000", "#FF0A64C8", 0.5)', '#80053264'],
  ['mixColors("#102030", "#FFFFFF", -1)', '#FF102030'],
]);
