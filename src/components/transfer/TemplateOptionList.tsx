import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import type { Template } from '../../types/template';
import { formatGridSize } from '../../utils/gridSize';
import { Backdrop } from '../Backdrop';
import { ListRow } from '../ListRow';
import { TemplateThumbnail } from '../TemplateThumbnail';
import { Toggle } from '../Toggle';

interface TemplateOptionListProps {
  templates: readonly Template[];
  /** Set if several can be chosen; each row then has a switch. */
  checkedIds?: ReadonlySet<string>;
  header?: ReactElement;
  onPress: (template: Template) => void;
}

export function TemplateOptionList({ templates, checkedIds, header, onPress }: TemplateOptionListProps): ReactElement {
  return (
    <FlatList
      data={templates}
      extraData={checkedIds}
      initialNumToRender={8}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      style={styles.list}
      renderItem={({ item: template }) => (
        <ListRow
          title={template.name}
          subtitle={formatGridSize(template)}
          leading={
            <Backdrop aria-hidden style={styles.backdrop}>
              <TemplateThumbnail template={template} exampleData="unmarked" style={styles.thumbnail} />
            </Backdrop>
          }
          trailing={
            checkedIds && (
              <Toggle
                label={`Include ${template.name}`}
                value={checkedIds.has(template.id)}
                onChange={() => onPress(template)}
              />
            )
          }
          onPress={() => onPress(template)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginLeft: -SPACING.cardPadding, marginRight: -SPACING.gap },
  backdrop: { width: 92, height: 60, padding: 6, borderRadius: RADII.control },
  thumbnail: { flex: 1 },
});
