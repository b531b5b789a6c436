import { memo, useState, type ReactElement } from 'react';
import { Toolbar } from '../../../components/Toolbar';
import { ToolbarButton } from '../../../components/ToolbarButton';
import { SeriesPresetSheet } from './SeriesPresetSheet';
import { useAddLayerItems } from './useAddLayerItems';

export const AddLayerToolbar = memo(function AddLayerToolbar(): ReactElement {
  const [isChoosingSeries, setIsChoosingSeries] = useState(false);
  const items = useAddLayerItems(null, () => setIsChoosingSeries(true));

  return (
    <>
      <Toolbar>
        {items.map(({ label, icon, onPress }) => (
          <ToolbarButton
            key={label}
            label={label}
            icon={icon}
            accessibilityLabel={`Add ${label.toLowerCase()}`}
            onPress={onPress}
          />
        ))}
      </Toolbar>
      {isChoosingSeries && <SeriesPresetSheet parentId={null} onClose={() => setIsChoosingSeries(false)} />}
    </>
  );
});
