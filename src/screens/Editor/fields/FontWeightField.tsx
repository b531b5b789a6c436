import type { ReactElement } from 'react';
import { FontSample } from '../../../components/FontSample';
import { FONT_WEIGHT_NAMES } from '../../../constants/bundledFonts';
import { useFonts } from '../../../hooks/assets/useFonts';
import type { ControlProps } from './controlProps';
import { SelectControl } from './SelectControl';

const ALL_WEIGHT_OPTIONS = Object.entries(FONT_WEIGHT_NAMES).map(([value, name]) => ({
  value,
  label: name.replace(/\B[A-Z]/, letter => ` ${letter.toLowerCase()}`),
}));

interface FontWeightFieldProps extends ControlProps<number> {
  fontId: string;
}

/** Offers the weights that the font has. A font with one weight has no such control. */
export function FontWeightField({
  fontId,
  value,
  onChange,
  ...controlProps
}: FontWeightFieldProps): ReactElement | null {
  const weightPaths = useFonts().find(font => font.id === fontId)?.weightPaths ?? {};
  if (Object.keys(weightPaths).length < 2) return null;

  return (
    <SelectControl
      {...controlProps}
      options={ALL_WEIGHT_OPTIONS.filter(option => option.value in weightPaths || Number(option.value) === value)}
      value={String(value)}
      placeholder={String(value)}
      onChange={weight => onChange(Number(weight))}
      renderOption={option => <FontSample text={option.label} fontId={fontId} weight={Number(option.value)} />}
    />
  );
}
