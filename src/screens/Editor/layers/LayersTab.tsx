import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditorPreview } from '../../../hooks/editor/useEditorPreview';
import { useDraftTemplate, useSelectedLayerId } from '../../../hooks/editor/useEditorState';
import { AddLayerToolbar } from './AddLayerToolbar';
import { LayerList } from './LayerList';
import { LayerMenu, type LayerMenuState } from './LayerMenu';

export function LayersTab(): ReactElement {
  // Deferred, so that the list never delays the field or the canvas during a keystroke or a drag.
  const layers = useDeferredValue(useDraftTemplate().layers);
  const scene = useDeferredValue(useEditorPreview().scene);
  const selectedLayerId = useDeferredValue(useSelectedLayerId());
  const [menu, setMenu] = useState<LayerMenuState | null>(null);
  const handleOpenMenu = useCallback((layerId: string) => setMenu({ layerId, page: 'actions' }), []);

  return (
    <View style={styles.tab}>
      <LayerList layers={layers} scene={scene} selectedLayerId={selectedLayerId} onOpenMenu={handleOpenMenu} />
      <AddLayerToolbar />
      {menu && <LayerMenu key={menu.page} {...menu} onChange={setMenu} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
});
