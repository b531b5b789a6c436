import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { TemplateOptionList } from '../../components/transfer/TemplateOptionList';
import { useTemplateLibrary } from '../../hooks/templates/useTemplateLibrary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { Template } from '../../types/template';

interface ExportSheetProps {
  onSelect: (template: Template) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function ExportSheet({ onSelect, onClose }: ExportSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const paddingBottom = useBottomPadding();
  const templates = useTemplateLibrary().templatesBySource.user;

  const handleBrowse = (): void => {
    onClose();
    navigation.navigate('TemplatePicker');
  };
  const handlePress = (template: Template): void => {
    onClose();
    onSelect(template);
  };

  if (templates.length === 0) {
    return (
      <ConfirmSheet
        title="Nothing to export yet"
        message="Change a sample or start from Blank, then save it."
        choices={[{ label: 'Browse designs', onPress: handleBrowse }]}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Export a design" layout="list" onClose={onClose}>
      <AppText color="textSecondary">The file includes its pictures, fonts and icons, but not your places.</AppText>
      <View style={[styles.list, { paddingBottom }]}>
        <TemplateOptionList templates={templates} onPress={handlePress} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
