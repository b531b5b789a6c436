import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RescanButton } from '../../components/RescanButton';
import { SPACING } from '../../constants/theme';
import type { FontDirectoryControls } from '../../hooks/assets/useFontDirectory';
import type { FontDirectoryState } from '../../types/fontDirectory';
import { formatCount } from '../../utils/formatCount';

interface DirectorySectionProps extends FontDirectoryControls {
  state: FontDirectoryState;
}

function describeContent({ isAvailable, files }: FontDirectoryState): string {
  if (!isAvailable) return 'Not available';
  const fontCount = new Set(files.filter(file => file.problem === null).map(file => file.fontId)).size;
  return fontCount > 0 ? formatCount(fontCount, 'font') : 'No fonts yet. Add TTF or OTF files, then rescan.';
}

export function DirectorySection({
  state,
  isScanning,
  chooseDirectory,
  rescanDirectory,
}: DirectorySectionProps): ReactElement {
  if (!state.directory) {
    return (
      <Card variant="padded">
        <AppText variant="section">Use your own fonts</AppText>
        <AppText color="textSecondary">
          Put TTF or OTF files in a folder, such as Documents/Fonts, and choose it here. Android doesn’t allow the
          Download folder itself.
        </AppText>
        <Button
          label="Choose a folder"
          icon="folder-plus-outline"
          variant="confirm"
          isBusy={isScanning}
          onPress={chooseDirectory}
        />
      </Card>
    );
  }

  return (
    <View style={styles.section}>
      {!state.isAvailable && (
        <Notice
          tone="warning"
          title="Inlay can’t open this folder"
          message="It was moved or deleted, or access was removed. The fonts already added still work."
          actions={[{ label: 'Choose it again', onPress: chooseDirectory }]}
        />
      )}
      <Card>
        <ListRow
          icon="folder-outline"
          title={state.directory.name}
          subtitle={isScanning ? 'Looking for fonts…' : describeContent(state)}
          trailing={<RescanButton isScanning={isScanning} onPress={rescanDirectory} />}
        />
        <ListRow icon="folder-swap-outline" title="Change folder" isDisabled={isScanning} onPress={chooseDirectory} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.gap },
});
