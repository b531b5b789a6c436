import type { ReactElement } from 'react';
import { MenuSheet } from '../../../components/MenuSheet';
import { RenameSheet } from '../../../components/RenameSheet';
import { listDestinations } from '../../../engine/editing/layers/layerOperations';
import { isListedFrontFirst } from '../../../engine/editing/layers/layerRows';
import { findParent, getChildren, getLayerPosition } from '../../../engine/editing/layers/layerStructure';
import { getLayerTitle } from '../../../engine/editing/layers/layerTitle';
import { findLayer, isContainerLayer } from '../../../engine/template/layerTree';
import { useDraftTemplate, useEditorSelector } from '../../../hooks/editor/useEditorState';
import { useLayerCommands } from '../../../hooks/editor/useLayerCommands';
import { DestinationSheet } from './DestinationSheet';
import { SeriesPresetSheet } from './SeriesPresetSheet';
import { useAddLayerItems } from './useAddLayerItems';

export interface LayerMenuState {
  readonly layerId: string;
  readonly page: 'actions' | 'rename' | 'destination' | 'addInside' | 'series';
}

interface LayerMenuProps extends LayerMenuState {
  /** Null closes the menu. */
  onChange: (state: LayerMenuState | null) => void;
}

/** Every operation on one layer. It is also the alternative to dragging in the list. */
export function LayerMenu({ layerId, page, onChange }: LayerMenuProps): ReactElement | null {
  const template = useDraftTemplate();
  const clipboard = useEditorSelector(state => state.clipboard);
  const commands = useLayerCommands();
  const handleClose = (): void => onChange(null);
  const showPage = (nextPage: LayerMenuState['page']): void => onChange({ layerId, page: nextPage });
  const addLayerItems = useAddLayerItems(layerId, () => showPage('series'));
  const layer = findLayer(template.layers, layerId);
  if (!layer) return null;

  const title = getLayerTitle(layer);
  if (page === 'rename') {
    return (
      <RenameSheet
        title="Rename layer"
        initialName={title}
        onRename={name => commands.renameLayer(layerId, name)}
        onClose={handleClose}
      />
    );
  }
  if (page === 'addInside') return <MenuSheet title={`Add to ${title}`} items={addLayerItems} onClose={handleClose} />;
  if (page === 'series') return <SeriesPresetSheet parentId={layerId} onClose={handleClose} />;
  if (page === 'destination') {
    return <DestinationSheet layerId={layerId} onClose={handleClose} />;
  }

  const parent = findParent(template, layerId);
  const position = getLayerPosition(template, layerId);
  const siblings = getChildren(template, position.parentId);
  const upwardStep = isListedFrontFirst(parent) ? 1 : -1;
  const canMoveBy = (step: number): boolean => siblings[position.index + step] !== undefined;
  const moveBy = (step: number): void => commands.moveLayer(layerId, { ...position, index: position.index + step });
  const isContainer = isContainerLayer(layer);

  return (
    <MenuSheet
      title={title}
      onClose={handleClose}
      items={[
        isContainer && { label: 'Add a layer inside', icon: 'plus', onPress: () => showPage('addInside') },
        isContainer &&
          clipboard !== null && {
            label: 'Paste inside',
            icon: 'content-paste',
            onPress: () => commands.pasteLayer(layerId),
          },
        { label: 'Rename', icon: 'pencil-outline', onPress: () => showPage('rename') },
        { label: 'Duplicate', icon: 'content-duplicate', onPress: () => commands.duplicateLayer(layerId) },
        { label: 'Copy', icon: 'content-copy', onPress: () => commands.copyLayer(layerId) },
        canMoveBy(upwardStep) && { label: 'Move up', icon: 'arrow-up', onPress: () => moveBy(upwardStep) },
        canMoveBy(-upwardStep) && { label: 'Move down', icon: 'arrow-down', onPress: () => moveBy(-upwardStep) },
        { label: 'Put in a new group', icon: 'folder-plus-outline', onPress: () => commands.groupLayer(layerId) },
        listDestinations(template, layerId).length > 0 && {
          label: 'Move into a group',
          icon: 'folder-move-outline',
          onPress: () => showPage('destination'),
        },
        parent !== null && {
          label: `Move out of ${getLayerTitle(parent)}`,
          icon: 'folder-upload-outline',
          onPress: () => commands.moveOutOfParent(layerId),
        },
        layer.kind === 'group' && {
          label: 'Ungroup',
          icon: 'folder-remove-outline',
          onPress: () => commands.ungroupLayer(layerId),
        },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => commands.deleteLayer(layerId),
        },
      ]}
    />
  );
}
