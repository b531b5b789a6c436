import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { LayerImage } from '../../../components/LayerImage';
import { COLORS } from '../../../constants/theme';
import { escapeText } from '../../../engine/editing/fields/fieldValues';
import { createLayer } from '../../../engine/template/createLayer';
import { useBitmapImport } from '../../../hooks/assets/useBitmapImport';
import { useExclusiveCommand } from '../../../hooks/useExclusiveCommand';
import type { ControlProps } from './controlProps';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

const THUMBNAIL_SIZE_DP = 48;

/** `value` is a file name in the bitmap directory. */
export function BitmapField({
  label,
  value,
  onChange,
  onChangeEnd,
  badge,
  accessory,
}: ControlProps<string>): ReactElement {
  const { importBitmap } = useBitmapImport();
  const { isRunning: isImporting, runExclusively } = useExclusiveCommand();
  const thumbnailLayer = useMemo(
    () =>
      createLayer('bitmap', 'bitmap-thumbnail', {
        props: { file: escapeText(value), width: THUMBNAIL_SIZE_DP, height: THUMBNAIL_SIZE_DP, cornerRadius: 8 },
      }),
    [value],
  );

  const replaceBitmap = async (): Promise<void> => {
    const bitmap = await importBitmap();
    if (!bitmap) return;
    onChange(bitmap.file);
    onChangeEnd?.();
  };

  return (
    <FieldFrame label={label} badge={badge}>
      <PickerButton
        label={label}
        text={value === '' ? 'Choose a picture' : 'Replace picture'}
        leading={
          isImporting ? (
            <ActivityIndicator color={COLORS.accent} style={styles.thumbnail} />
          ) : (
            <LayerImage layer={thumbnailLayer} widthDp={THUMBNAIL_SIZE_DP} heightDp={THUMBNAIL_SIZE_DP} />
          )
        }
        accessory={accessory}
        onPress={() => runExclusively(replaceBitmap)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE_DP, height: THUMBNAIL_SIZE_DP },
});
