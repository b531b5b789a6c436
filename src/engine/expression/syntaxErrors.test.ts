import { createScope, describeError } from '../../../test/support/expressions';

test.each([
  ['$5/$', '/', 'A value is missing after /'],
  ['$$', '$', 'This formula needs a value'],
  ['Only $5 today', '$', 'A formula ends with a second $'],
  ['$2 * (1 + 2$', '(', 'This bracket is never closed'],
  ['$max(1, 2$', '(', 'This bracket is never closed'],
  ['$1 + 2)$', ')', ') does not belong here'],
  ['$1 2$', '2', 'Something like + or × is missing'],
  ['$1 ? 2$', '?', 'After ? add :'],
  ['$"open$', '"', 'This text is never closed'],
  ["$'a'$", "'", 'Put text in double quotes'],
  ['$1 & 2$', '&', 'Write &&'],
  ['$1 ? #FF0000 : 0$', '#', 'put a colour in double quotes'],
  ['$1 + 🔋$', '🔋', '🔋 does not belong here'],
  ['a {batt.pct', '{', 'This { is never closed'],
  ['{ }', '{', 'Put the name of a value'],
  ['{:HH}', '{', 'Put the name of a value'],
  ['{until::days}', '{until::days}', 'Add a date'],
  ['{i}', 'i', 'only works inside a series'],
  ['{wx.max.d6}', 'wx.max.d6', 'goes from wx.max.d0 to wx.max.d5'],
  ['{time.now:}', 'time.now:', 'Add a format'],
  ['{time.now:0.0}', 'time.now', 'A date is not a number'],
  ['{time.now:days}', 'days', 'only on a length of time'],
  ['{until}', '{until}', 'Add a date'],
  ['{until:2027-02-29}', '2027-02-29', 'does not exist'],
  ['{until:24/12/2027}', '24/12/2027', 'Write the date as'],
  ['$1 + {time.now}$', 'time.now', 'A date is not a number'],
  ['$round()$', 'round()', 'Too few values. Write it as round(number, digits?)'],
  ['$abs(1, 2)$', 'abs(1, 2)', 'Too many values'],
  ['$round$', 'round', 'round needs brackets'],
  ['$formatDate("2027-13-01", "D")$', '"2027-13-01"', 'must be a date'],
  ['$formatDate(5, "D")$', '5', 'must be a date'],
  ['$formatNumber(5, "#.#")$', '"#.#"', 'A number pattern looks like'],
  ['$setAlpha("red", 1)$', '"red"', 'A colour looks like'],
])('%s marks %s: %s', (source, marked, message) => {
  expect(describeError(source)).toMatchObject({ marked, message: expect.stringContaining(message) });
});

test.each([
  ['{batt.pc}', 'batt.pc', 'batt.pct'],
  ['{batt.percent:0}', 'batt.percent', 'batt.pct'],
  ['{wx.loc2.mx.d3}', 'wx.loc2.mx.d3', 'wx.loc2.max.d3'],
  ['{until:cal.nxt}', 'cal.nxt', 'cal.next'],
  ['{var.acent}', 'var.acent', 'var.accent'],
  ['{accent}', 'accent', 'var.accent'],
  ['{time.hour:word}', 'word', 'words'],
  ['$rond(1)$', 'rond', 'round'],
  ['$batt.pct + 1$', 'batt.pct', '{batt.pct}'],
  ['$1 ? yes : 0$', 'yes', '"yes"'],
  ['$1,5 + 1$', ',', '.'],
  ['$addTime({time.now}, 1, "dya")$', '"dya"', '"day"'],
  ['$convertTimeZone({time.now}, "Asia/Tokio")$', '"Asia/Tokio"', '"Asia/Tokyo"'],
  ['{qqqqqqqq}', 'qqqqqqqq', null],
])('in %s, the suggestion for %s is %s', (source, marked, suggestion) => {
  const scope = createScope({ accent: ['color', '#FF2ED373'] });
  expect(describeError(source, { scope })).toMatchObject({ marked, suggestion });
});

test.each(['$1 ? 2 : {nothing}$', '$1 ? 2 : nothing(1)$', '$1 ? 2 : abs()$'])(
  'names and counts are checked in the unchosen branch of %s',
  source => {
    expect(describeError(source)).not.toBeNull();
  },
);

test.each(['{constructor}', '{__proto__}', '$toString(1)$', '{var.constructor}', '{wx.max.d#}', '{auto.*}'])(
  '%s is an unknown name',
  source => {
    expect(describeError(source)?.message).toMatch(/^There is no/);
  },
);

test.each(['$5/$', '${time.now} + 1$'])('a field that reads a variable with the error %s has an error', formula => {
  const scope = createScope({ broken: ['formula', formula] });
  expect(describeError('a {var.broken}', { scope })).toMatchObject({ marked: 'var.broken' });
});
