import { listSourceSpans } from './fieldSpans';

function getErrorText(source: string, startIndex: number, endIndex: number) {
  const spans = listSourceSpans(source, 'text', { startIndex, endIndex });
  expect(spans.map(span => span.text).join('')).toBe(source);
  return spans.map(span => (span.isError ? span.text : '')).join('');
}

test('an error range may start and end inside different spans', () => {
  expect(getErrorText('ab {batt.pc} cd', 1, 6)).toBe('b {ba');
});

test('an error at the end of the source marks the last character', () => {
  expect(getErrorText('$5/', 3, 3)).toBe('/');
});

test('no span is marked without an error', () => {
  expect(listSourceSpans('{batt.pct}%', 'text', null).filter(span => span.isError)).toEqual([]);
});
