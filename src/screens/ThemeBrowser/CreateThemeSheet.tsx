import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { TemplateOptionList } from '../../components/transfer/TemplateOptionList';
import { SPACING } from '../../constants/theme';
import { MAX_THEME_TEXT_LENGTH } from '../../engine/transfer/themeManifest';
import { useFileExport } from '../../hooks/transfer/useFileExport';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { Template } from '../../types/template';
import { formatCount } from '../../utils/formatCount';
import { toggleMember } from '../../utils/toggleMember';

interface CreateThemeSheetProps {
  templates: readonly Template[];
  onClose: () => void;
}

/** The form may have scrolled out of view, so the button says what is missing. */
function getSaveLabel(templateCount: number, isNameMissing: boolean): string {
  if (templateCount === 0) return 'Choose designs to save';
  return isNameMissing ? 'Name the theme to save' : `Save with ${formatCount(templateCount, 'design')}`;
}

export function CreateThemeSheet({ templates, onClose }: CreateThemeSheetProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const { isBusy, refusal, saveTheme } = useFileExport();
  const [name, setName] = useState('');
  const [author, setAuthor] = useState('');
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isDiscardPromptOpen, setIsDiscardPromptOpen] = useState(false);
  const hasName = name.trim() !== '';
  const isNameMissing = hasSubmitted && !hasName;

  const handleToggle = ({ id }: Template): void => setCheckedIds(ids => toggleMember(ids, id));
  const handleSave = (): void => {
    setHasSubmitted(true);
    const checkedTemplates = templates.filter(({ id }) => checkedIds.has(id));
    if (hasName) saveTheme({ name: name.trim(), author, templates: checkedTemplates }, onClose);
  };
  const handleClose = (): void => (name !== '' || author !== '' ? setIsDiscardPromptOpen(true) : onClose());

  const form = (
    <View style={styles.form}>
      <TextField
        label="Theme name"
        value={name}
        maxLength={MAX_THEME_TEXT_LENGTH}
        error={isNameMissing ? 'Give the theme a name.' : null}
        onChangeText={setName}
      />
      <TextField
        label="Author"
        value={author}
        maxLength={MAX_THEME_TEXT_LENGTH}
        hint="Use the same name and author later to make an update."
        onChangeText={setAuthor}
      />
      <Section title="Designs to include" />
    </View>
  );

  return (
    <Sheet title="Create a theme" layout="list" onClose={handleClose}>
      <TemplateOptionList templates={templates} checkedIds={checkedIds} header={form} onPress={handleToggle} />
      {refusal && <Notice tone="error" title={refusal.title} message={refusal.message} />}
      <View style={{ paddingBottom }}>
        <Button
          label={getSaveLabel(checkedIds.size, isNameMissing)}
          isBusy={isBusy}
          isDisabled={checkedIds.size === 0}
          onPress={handleSave}
        />
      </View>
      {isDiscardPromptOpen && (
        <ConfirmSheet
          title="Discard this theme?"
          message="Your designs stay as they are."
          choices={[{ label: 'Discard', variant: 'destructive', onPress: onClose }]}
          cancelLabel="Keep editing"
          onClose={() => setIsDiscardPromptOpen(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.cardPadding, paddingLeft: SPACING.cardPadding, paddingRight: SPACING.gap },
});
