import { extractOpenWeatherMapKey } from './openWeatherMapKey';

const KEY = '0123456789abcdef0123456789abcdef';

test.each([
  KEY,
  `  ${KEY}\n`,
  `“${KEY}”`,
  `Your API key is ${KEY}.`,
  `api.example/data/2.5/weather?q=London&APPID=${KEY}`,
  `${KEY.slice(0, 16)}\n\u200b${KEY.slice(16)}`,
])('extracts the key from %j', text => {
  expect(extractOpenWeatherMapKey(text)).toBe(KEY);
});

test('keeps a key of another format', () => {
  expect(extractOpenWeatherMapKey(' new-format_1 ')).toBe('new-format_1');
});
