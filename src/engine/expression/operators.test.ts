import { displaySource } from '../../../test/support/expressions';

const NULL = '{auto.unset}';
const system = {
  bootTimeMs: Date.parse('2027-03-16T02:05:00Z'),
  nextAlarmMs: null,
  storageFreeBytes: null,
  storageTotalBytes: null,
  model: null,
};

function testFormulas(title: string, cases: [string, string][]) {
  test.each(cases)(`${title}: %s is %s`, (formula, expected) => {
    expect(displaySource(`$${formula}$`, { system })).toBe(expected);
  });
}

testFormulas('arithmetic', [
  ['2 + 3 * 4', '14'],
  ['(2 + 3) × 4', '20'],
  ['10 − 4 - 3', '3'],
  ['24 ÷ 4 / (1 + 1)', '3'],
  ['100 - 1 - 2 - 3 - 4 - 5 * 2 - 6', '74'],
  ['4 - -4', '8'],
  ['.25 * 2', '0.5'],
  ['-3 % 7', '4'],
  ['3 % -7', '-4'],
  ['-14 % 7', '0'],
  ['2 ^ 2 ^ 3', '256'],
  ['-3 ^ 2', '-9'],
  ['4 ^ -1', '0.25'],
  ['\n1\t+\u00A02 ', '3'],
]);

testFormulas('conversion', [
  ['" 2,5 " * 2', '5'],
  ['true + true', '2'],
  ['{sys.uptime} * 2', '3'],
  ['"two" + 1', '--'],
  ['"" + 1', '--'],
  ['"0x10" + 0', '--'],
  ['"1e3" + 0', '--'],
]);

testFormulas('comparison', [
  ['1 < 2', 'true'],
  ['2 < 2', 'false'],
  ['2 <= 2', 'true'],
  ['3 ≤ 1 + 1', 'false'],
  ['3 > 2', 'true'],
  ['2 >= 3', 'false'],
  ['2 ≥ 2', 'true'],
  ['"10" > "9"', 'true'],
  ['{sys.uptime} > 1', 'true'],
  ['{time.now} > {time.today}', 'true'],
  ['{time.now} < "2027-03-17T14:06"', 'true'],
  ['{time.now} < "soon"', '--'],
  ['{time.now} < 5', 'ERR'],
  ['"a" < "b"', '--'],
]);

testFormulas('equality', [
  ['2 = 2', 'true'],
  ['2 != 2', 'false'],
  ['2 ≠ 3', 'true'],
  ['"2.0" == 2', 'true'],
  ['"a" == "A"', 'false'],
  ['"a" == 1', 'false'],
  ['true == "true"', 'true'],
  ['{time.now} == convertTimeZone({time.now}, "Asia/Tokyo")', 'true'],
  ['{time.now} == addTime({time.now}, 1, "day")', 'false'],
  ['{time.today} == "2027-03-17"', 'true'],
  ['{time.now} == "14:05"', 'true'],
  ['1 < 2 == 2 < 3', 'true'],
]);

testFormulas('logic', [
  ['1 || 0 && 0', 'true'],
  ['5 && "x"', 'true'],
  ['!"false" && !"0" && !"" && !0', 'true'],
  ['!{time.now}', 'false'],
  ['0 ? "a" : 0 ? "b" : "c"', 'c'],
  ['1 ? 0 ? "a" : "b" : "c"', 'b'],
  ['0?1:0?2:0?3:0?4:1?5:1?6:7', '5'],
  ['1 ?? 0 ? "a" : "b"', 'a'],
]);

testFormulas('an operand that is not needed is not evaluated', [
  ['1 ? 2 : {time.now} + 1', '2'],
  ['1 || {time.now} + 1', 'true'],
  ['0 && {time.now} + 1', 'false'],
  ['1 ?? {time.now} + 1', '1'],
  ['0 || 0 || 0 || 0 || 0 || 1 || {time.now} + 1', 'true'],
]);

testFormulas('null', [
  [`${NULL} * 0`, '--'],
  [`-${NULL}`, '--'],
  [`${NULL} ^ 0`, '--'],
  [`${NULL} < 1`, '--'],
  [`${NULL} == ${NULL}`, '--'],
  [`${NULL} != 1`, '--'],
  [`${NULL} ?? 0 ?? 1`, '0'],
  [`${NULL} ? "a" : "b"`, 'b'],
  [`${NULL} || 1`, 'true'],
  [`${NULL} && 1`, 'false'],
  [`!${NULL}`, 'true'],
]);

testFormulas('a non-finite result is null wherever it is used', [
  ['1 / 0', '--'],
  ['1 % 0', '--'],
  ['1 / (1 / 0)', '--'],
  ['5 % (1 / 0)', '--'],
  ['2 ^ (-1 / 0)', '--'],
  ['1 / 0 > 1', '--'],
  ['min(1 / 0, 1)', '--'],
  ['max(log(0), 1, 2)', '--'],
  ['10 ^ 308 * 10 ?? 3', '3'],
  ['1 / 0 ? "a" : "b"', 'b'],
]);

testFormulas('strings', [
  ['"a \\"b\\" \\\\ \\n"', 'a "b" \\ \\n'],
  ['"$ and {x}"', '$ and {x}'],
  ['“curly”', 'curly'],
  ['„German“', 'German'],
  ['"say “hi”"', 'say “hi”'],
  ['"mixed”', 'mixed'],
]);
