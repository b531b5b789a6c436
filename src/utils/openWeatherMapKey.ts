const KEY_PATTERN = /\b[0-9a-f]{32}\b/i;
/** White space, quotes, and the zero-width characters that some apps add when copying. */
const PASTE_NOISE_PATTERN = /[\s"'`‘’“”\u200b-\u200f\u2060]/g;

/** Takes the key out of pasted text, such as a line of the confirmation e-mail or an example URL. */
export function extractOpenWeatherMapKey(text: string): string {
  return KEY_PATTERN.exec(text)?.[0] ?? text.replace(PASTE_NOISE_PATTERN, '');
}

export function hasOpenWeatherMapKeyFormat(key: string): boolean {
  return KEY_PATTERN.test(key);
}
