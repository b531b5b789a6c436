import { createMemo } from '../../utils/createMemo';
import { parseLocaleTag } from './localeTag';

// Data: Unicode CLDR 48, symbols of the Latin numbering system (Unicode License v3).
const COMMA_LANGUAGES = new Set(
  `af az be bg br bs ca cs cv da de el eo es et eu ff fi fo fr fy gl hr hu hy ia id ie is it jv ka kk kl ku ky lb ln lo
  lt lu lv mk nb nl nn no oc os pl ps pt rm rn ro ru rw sc se sg sk sl sq sr su sv tg tk tr tt uk uz vi wo`.split(
    /\s+/,
  ),
);

/** Locales that use the other separator than their language does. */
const REGIONAL_EXCEPTIONS = new Set(
  `ar-DZ ar-LB ar-LY de-CH de-LI en-AT en-BE en-CZ en-DE en-DK en-EE en-ES en-FI en-FR en-GE en-HU en-ID en-IT en-LT
  en-LV en-NL en-NO en-PL en-PT en-RO en-SE en-SI en-SK en-UA en-ZA es-419 es-BR es-BZ es-CU es-DO es-GT es-HN es-MX
  es-NI es-PA es-PE es-PR es-SV es-US it-CH kk-CN ku-IQ ms-BN ms-ID qu-BO`.split(/\s+/),
);

const separatorMemo = createMemo<string>(4);

function findDecimalSeparator(locale: string): string {
  const { language, region } = parseLocaleTag(locale);
  return COMMA_LANGUAGES.has(language) === REGIONAL_EXCEPTIONS.has(`${language}-${region}`) ? '.' : ',';
}

export function getDecimalSeparator(locale: string): string {
  return separatorMemo(locale, findDecimalSeparator);
}
