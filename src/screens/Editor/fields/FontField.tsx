import { useMemo, type ReactElement } from 'react';
import { FontSample } from '../../../components/FontSample';
import { Notice } from '../../../components/Notice';
import { useFonts } from '../../../hooks/assets/useFonts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ControlProps } from './controlProps';
import { SelectControl } from './SelectControl';

/** `value` is a font id. */
export function FontField(props: ControlProps<string>): ReactElement {
  const navigation = useAppNavigation();
  const fonts = useFonts();
  const options = useMemo(() => fonts.map(font => ({ value: font.id, label: font.name })), [fonts]);
  const openFonts = (): void => navigation.navigate('Fonts');

  return (
    <SelectControl
      {...props}
      options={options}
      placeholder="Missing font"
      renderOption={option => <FontSample text={option.label} fontId={option.value} />}
      footer={{ icon: 'folder-plus-outline', title: 'Add your own fonts', onPress: openFonts }}
    >
      {!fonts.some(font => font.id === props.value) && (
        <Notice
          tone="warning"
          message={`The font “${props.value}” isn’t on this phone, so the system font is shown. Choose another, or add it to your fonts folder.`}
          actions={[{ label: 'Open Fonts', onPress: openFonts }]}
        />
      )}
    </SelectControl>
  );
}
