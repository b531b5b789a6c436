import type { ReactElement } from 'react';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import { createSeriesLayer, type SeriesPreset } from '../../../engine/editing/layers/seriesPresets';
import { useLayerCommands } from '../../../hooks/editor/useLayerCommands';

const PRESETS: readonly (Omit<MenuItem, 'onPress'> & { readonly preset: SeriesPreset })[] = [
  { preset: 'week', icon: 'calendar-week', label: 'Days of the week', description: 'This week, with today marked' },
  { preset: 'months', icon: 'calendar-range', label: 'Months', description: 'This year, with this month marked' },
  {
    preset: 'forecast',
    icon: 'weather-partly-cloudy',
    label: 'Forecast days',
    description: 'The next five days’ weather',
  },
  { preset: 'monthGrid', icon: 'calendar-month', label: 'Month grid', description: 'This month, with today marked' },
  { preset: 'plain', icon: 'repeat', label: 'Plain repeat', description: 'Any layers, up to 31 times' },
];

interface SeriesPresetSheetProps {
  parentId: string | null;
  onClose: () => void;
}

export function SeriesPresetSheet({ parentId, onClose }: SeriesPresetSheetProps): ReactElement {
  const { addLayer } = useLayerCommands();
  const items = PRESETS.map(({ preset, ...item }) => ({
    ...item,
    onPress: () => addLayer(size => createSeriesLayer(preset, size), parentId),
  }));
  return <MenuSheet title="Add a series" items={items} onClose={onClose} />;
}
