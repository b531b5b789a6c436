import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useInstalledApps } from '../../hooks/actions/useInstalledApps';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { LoadingState } from '../LoadingState';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { AppIcon } from './AppIcon';
import { searchApps } from './searchApps';

interface AppPickerSheetProps {
  selectedPackageName: string | null;
  onSelect: (packageName: string) => void;
  onClose: () => void;
}

export function AppPickerSheet({ selectedPackageName, onSelect, onClose }: AppPickerSheetProps): ReactElement {
  const { apps, hasFailed, reloadApps } = useInstalledApps(true);
  const paddingBottom = useBottomPadding();
  const [query, setQuery] = useState('');
  const matchingApps = useMemo(() => searchApps(apps ?? [], query), [apps, query]);

  function renderEmptyState(): ReactElement {
    if (apps) return <EmptyState icon="magnify" title="No app with that name" message="Try fewer letters." />;
    if (!hasFailed) return <LoadingState />;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Your apps didn’t load"
        message="Android didn’t give Inlay the list."
      >
        <Button label="Try again" onPress={reloadApps} />
      </EmptyState>
    );
  }

  return (
    <Sheet title="Open an app" layout="list" onClose={onClose}>
      <SearchField label="Search apps" value={query} onChange={setQuery} />
      {matchingApps.length === 0 ? (
        renderEmptyState()
      ) : (
        <View style={styles.list}>
          <BottomSheetFlatList
            data={matchingApps}
            keyExtractor={app => app.packageName}
            renderItem={({ item: { packageName, label } }) => (
              <View style={styles.row}>
                <ListRow
                  leading={<AppIcon packageName={packageName} />}
                  title={label}
                  isSelected={packageName === selectedPackageName}
                  onPress={() => onSelect(packageName)}
                />
              </View>
            )}
            initialNumToRender={12}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom }}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Aligns the icons with the title, and keeps the rows' padding for their highlight.
  list: { flex: 1, marginHorizontal: -SPACING.cardPadding },
  row: { overflow: 'hidden', borderRadius: RADII.tile },
});
