import { useMemo, useState, type ReactElement } from 'react';
import { getIconLabel } from '../engine/icons/iconKeys';
import type { IconSet } from '../types/assets';
import { createQueryMatcher } from '../utils/createQueryMatcher';
import { EmptyState } from './EmptyState';
import { IconSample } from './IconSample';
import { OptionGrid } from './OptionGrid';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

interface IconPickerSheetProps {
  iconSet: IconSet;
  value: string;
  onChange: (iconKey: string) => void;
  /** Also called after `onChange`. */
  onClose: () => void;
}

export function IconPickerSheet({ iconSet, value, onChange, onClose }: IconPickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const iconKeys = useMemo(() => Object.keys(iconSet.map).filter(createQueryMatcher(query)), [iconSet, query]);

  const handleIconPress = (iconKey: string): void => {
    onChange(iconKey);
    onClose();
  };

  return (
    <Sheet title="Choose an icon" layout="list" onClose={onClose}>
      <SearchField label="Search icons" value={query} onChange={setQuery} />
      <OptionGrid
        options={iconKeys}
        value={value}
        getLabel={iconKey => getIconLabel('static', iconKey)}
        renderOption={iconKey => <IconSample iconSetId={iconSet.id} mode="static" binding={iconKey} />}
        emptyState={
          <EmptyState icon="magnify" title="No icons found" message="Try a shorter word, such as heart or clock." />
        }
        onChange={handleIconPress}
      />
    </Sheet>
  );
}
