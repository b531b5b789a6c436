import { toCardinal as spellGerman } from 'n2words/de-DE';
import { toCardinal as spellEnglish } from 'n2words/en-US';
import { toCardinal as spellSpanish } from 'n2words/es-ES';
import { toCardinal as spellFrench } from 'n2words/fr-FR';
import { toCardinal as spellIndonesian } from 'n2words/id-ID';
import { toCardinal as spellItalian } from 'n2words/it-IT';
import { toCardinal as spellDutch } from 'n2words/nl-NL';
import { toCardinal as spellPolish } from 'n2words/pl-PL';
import { toCardinal as spellPortuguese } from 'n2words/pt-PT';
import { toCardinal as spellRussian } from 'n2words/ru-RU';
import { toCardinal as spellTurkish } from 'n2words/tr-TR';
import { createMemo } from '../../utils/createMemo';
import { parseLocaleTag } from './localeTag';

export interface Language {
  readonly momentLocale: string;
  readonly spellNumber: (value: number) => string;
}

/** n2words leaves "uno" unshortened before "mil". */
function spellSpanishNumber(value: number): string {
  return spellSpanish(value).replace('veintiuno mil', 'veintiún mil').replace('uno mil', 'un mil');
}

/** n2words has only European Portuguese, which spells 16, 17 and 19 differently. */
function spellBrazilianNumber(value: number): string {
  return spellPortuguese(value).replace(/deza(?=sseis|ssete|nove)/g, 'deze');
}

const AMERICAN_ENGLISH: Language = { momentLocale: 'en', spellNumber: spellEnglish };
const DEFAULT_LANGUAGE: Language = { momentLocale: 'en-gb', spellNumber: spellEnglish };

const LANGUAGES = new Map<string, Language>([
  ['en-US', AMERICAN_ENGLISH],
  ['de', { momentLocale: 'de', spellNumber: spellGerman }],
  ['es', { momentLocale: 'es', spellNumber: spellSpanishNumber }],
  ['fr', { momentLocale: 'fr', spellNumber: spellFrench }],
  ['id', { momentLocale: 'id', spellNumber: spellIndonesian }],
  ['it', { momentLocale: 'it', spellNumber: spellItalian }],
  ['nl', { momentLocale: 'nl', spellNumber: spellDutch }],
  ['pl', { momentLocale: 'pl', spellNumber: spellPolish }],
  ['pt', { momentLocale: 'pt', spellNumber: spellPortuguese }],
  ['pt-BR', { momentLocale: 'pt', spellNumber: spellBrazilianNumber }],
  ['ru', { momentLocale: 'ru', spellNumber: spellRussian }],
  ['tr', { momentLocale: 'tr', spellNumber: spellTurkish }],
]);

const languageMemo = createMemo<Language>(4);

function findLanguage(locale: string): Language {
  const { language, region } = parseLocaleTag(locale);
  return LANGUAGES.get(`${language}-${region}`) ?? LANGUAGES.get(language) ?? DEFAULT_LANGUAGE;
}

/** Returns the language of month names, day names and numbers in words; English if `locale` is not supported. */
export function getLanguage(locale: string): Language {
  return languageMemo(locale, findLanguage);
}
