import { useState, type ReactElement } from 'react';
import { IconPickerSheet } from '../../../components/IconPickerSheet';
import { IconSample } from '../../../components/IconSample';
import { DEFAULT_ICON_SET_IDS } from '../../../constants/defaultAssets';
import { getIconLabel } from '../../../engine/icons/iconKeys';
import { useIconSets } from '../../../hooks/assets/useIconSets';
import type { ControlProps } from './controlProps';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

interface StaticIconFieldProps extends ControlProps<string> {
  iconSetId: string;
}

/** `value` is an icon key. */
export function StaticIconField({
  label,
  value,
  onChange,
  onChangeEnd,
  badge,
  accessory,
  iconSetId,
}: StaticIconFieldProps): ReactElement {
  const staticSets = useIconSets().filter(({ mode }) => mode === 'static');
  const iconSet =
    staticSets.find(({ id }) => id === iconSetId) ?? staticSets.find(({ id }) => id === DEFAULT_ICON_SET_IDS.static);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const handleClose = (): void => {
    setIsPickerOpen(false);
    onChangeEnd?.();
  };

  return (
    <FieldFrame label={label} badge={badge}>
      <PickerButton
        label={label}
        text={getIconLabel('static', value)}
        leading={<IconSample iconSetId={iconSetId} mode="static" binding={value} />}
        accessory={accessory}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && iconSet && (
        <IconPickerSheet iconSet={iconSet} value={value} onChange={onChange} onClose={handleClose} />
      )}
    </FieldFrame>
  );
}
