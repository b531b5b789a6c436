import { insertSnippet } from './insertSnippet';

test.each([
  ['a | b', 'text', 'a $abs(1)$| b'],
  ['$2 * |$', 'text', '$2 * abs(1)|$'],
  ['$2$|', 'text', '$2$$abs(1)$|'],
  ['|', 'number', 'abs(1)|'],
  ['{batt.|pct}%', 'text', '{batt.pct}$abs(1)$|%'],
  ['a |old| b', 'text', 'a $abs(1)$| b'],
] as const)('a function inserted in %s of a %s field gives %s', (markedSource, fieldType, expected) => {
  const source = markedSource.replaceAll('|', '');
  const startIndex = markedSource.indexOf('|');
  const selection = { startIndex, endIndex: Math.max(startIndex, markedSource.lastIndexOf('|') - 1) };
  expect(insertSnippet(source, selection, fieldType, 'abs(1)', 'function')).toEqual({
    source: expected.replace('|', ''),
    cursorIndex: expected.indexOf('|'),
  });
});

test('a reference gets no $ signs', () => {
  expect(insertSnippet('%', { startIndex: 0, endIndex: 0 }, 'text', '{batt.pct}', 'reference').source).toBe(
    '{batt.pct}%',
  );
});
