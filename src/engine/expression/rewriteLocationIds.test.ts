import { rewriteLocationIds } from './rewriteLocationIds';

const newIds = new Map([
  ['loc1', 'loc2'],
  ['loc2', 'loc1'],
]);

test.each([
  ['{wx.loc1.temp} {clock.loc2.now:HH}', '{wx.loc2.temp} {clock.loc1.now:HH}'],
  ['{ WX.Loc1.max.d{i} }', '{ WX.loc2.max.d{i} }'],
  ['${until:sun.loc1.set:hours} + 1$', '${until:sun.loc2.set:hours} + 1$'],
])('%s becomes %s', (source, expected) => {
  expect(rewriteLocationIds(source, 'text', newIds)).toBe(expected);
});

test.each(['wx.loc1.temp', '\\{wx.loc1.temp}', '$"{wx.loc1.temp}"$', '{wx.loc12.temp}', '{auto.loc1}', '{wx.temp'])(
  '%s is kept',
  source => {
    expect(rewriteLocationIds(source, 'text', newIds)).toBe(source);
  },
);

test('a string in a number field is kept', () => {
  expect(rewriteLocationIds('"{wx.loc1.temp}" == {wx.loc1.temp}', 'number', newIds)).toBe(
    '"{wx.loc1.temp}" == {wx.loc2.temp}',
  );
});
