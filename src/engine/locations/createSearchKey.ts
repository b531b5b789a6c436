/** Latin letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
};
const WORD_EXPANSIONS = new Map([
  ['st', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** Lower case, without accents or punctuation, with single spaces: `São Paulo` gives `sao paulo`. */
export function createSearchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’ʻʼ`]/g, '')
    .replace(/[ßæðøþđħıłœ]/g, letter => BASE_LETTERS[letter] ?? letter)
    .replace(/[\s\-–_.,;:/()]+/g, ' ')
    .trim()
    .replace(/\b[a-z]{2}(?= )/g, word => WORD_EXPANSIONS.get(word) ?? word);
}
