import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddLayerToolbar } from './AddLayerToolbar';
import { LayerList } from './LayerList';
import { LayerMenu, type LayerMenuState } from './LayerMenu';

export function LayersTab(): ReactElement {
  const [menu, setMenu] = useState<LayerMenuState | null>(null);
  const handleOpenMenu = useCallback((layerId: string) => setMenu({ layerId, page: 'actions' }), []);

  return (
    <View style={styles.tab}>
      <LayerList onOpenMenu={handleOpenMenu} />
      <AddLayerToolbar />
      {menu && <LayerMenu key={menu.page} {...menu} onChange={setMenu} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
});
