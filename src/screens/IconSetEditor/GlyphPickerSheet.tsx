import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { FontSample } from '../../components/FontSample';
import { LoadingState } from '../../components/LoadingState';
import { OptionGrid } from '../../components/OptionGrid';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { useFontGlyphs } from '../../hooks/assets/useFontGlyphs';
import type { Font } from '../../types/assets';

const GLYPH_FONT_SIZE = 24;
const GLYPH_WIDTH_DP = 48;
/** The prefixes with which icon fonts document a code point: `U+F00D`, `0xf00d`, `\f00d`, `\uf00d`, `&#xf00d;`. */
const CODE_NOTATION_PATTERN = /^(u\+|0x|\\u?|&#x)|;$/gi;

interface GlyphPickerSheetProps {
  font: Font;
  value: string;
  onChange: (glyph: string) => void;
  /** Also called after `onChange`. */
  onClose: () => void;
}

function formatCodePoint(glyph: string): string {
  return (glyph.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0');
}

/** A single character finds itself; anything longer is part of a hexadecimal code. */
function filterGlyphs(glyphs: readonly string[], query: string): readonly string[] {
  if ([...query].length === 1) return glyphs.filter(glyph => glyph.toLowerCase() === query.toLowerCase());
  const code = query.replace(CODE_NOTATION_PATTERN, '').toUpperCase();
  return glyphs.filter(glyph => formatCodePoint(glyph).includes(code));
}

export function GlyphPickerSheet({ font, value, onChange, onClose }: GlyphPickerSheetProps): ReactElement {
  const glyphs = useFontGlyphs(font);
  const [query, setQuery] = useState('');

  const handleChange = (glyph: string): void => {
    onChange(glyph);
    onClose();
  };

  return (
    <Sheet title={font.name} layout="list" onClose={onClose}>
      <SearchField label="Character or code, such as F00D" value={query} onChange={setQuery} />
      {glyphs ? (
        <OptionGrid
          options={filterGlyphs(glyphs, query.trim())}
          value={value}
          getLabel={glyph => `Code ${formatCodePoint(glyph)}`}
          renderOption={glyph => (
            <FontSample
              text={glyph}
              fontId={font.id}
              fontSize={GLYPH_FONT_SIZE}
              widthDp={GLYPH_WIDTH_DP}
              alignment="center"
            />
          )}
          emptyState={<EmptyState icon="magnify" title="Not in this font" message="Try another character or code." />}
          onChange={handleChange}
        />
      ) : (
        <LoadingState />
      )}
    </Sheet>
  );
}
