import codePoints from '../../assets/icons/symbols.json';

export type SymbolName = keyof typeof codePoints;

/** The names of the bundled symbols, which are their names in Material Design Icons. */
export const STATIC_ICON_NAMES = Object.keys(codePoints) as readonly SymbolName[];

/** Returns the symbol's character in the font `SYMBOL_FONT`. */
export function getSymbolGlyph(name: SymbolName): string {
  return String.fromCodePoint(codePoints[name]);
}
