import { highlightField } from './highlightField';

test.each([
  ['At {time.now:HH:mm}!', 'text', ['text At ', 'reference {time.now', 'format :HH:mm', 'reference }', 'text !']],
  ['\\$5 \\{a}', 'text', ['text \\$5 \\{a}']],
  ['{wx.max.d{i}}', 'text', ['reference {wx.max.d{i}}']],
  ['$abs(1.5)$', 'text', ['delimiter $', 'function abs', 'operator (', 'number 1.5', 'operator )', 'delimiter $']],
  ['true?"$":x', 'condition', ['keyword true', 'operator ?', 'string "$"', 'operator :', 'text x']],
  ['{time.now:H', 'text', ['reference {time.now', 'format :H']],
  ['$"open', 'text', ['delimiter $', 'string "open']],
  ['🔋', 'number', ['operator 🔋']],
] as const)('%s in a %s field', (source, fieldType, expected) => {
  expect(highlightField(source, fieldType).map(({ kind, text }) => `${kind} ${text}`)).toEqual(expected);
});
