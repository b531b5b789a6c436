import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { Refusal } from '../../types/transfer';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ConfirmSheet } from '../ConfirmSheet';

interface RefusalSheetProps {
  refusal: Refusal;
  /** Offers another file. */
  onChooseFile?: () => void;
  onClose: () => void;
}

export function RefusalSheet({ refusal, onChooseFile, onClose }: RefusalSheetProps): ReactElement {
  const [isDetailShown, setIsDetailShown] = useState(false);

  return (
    <ConfirmSheet
      title={refusal.title}
      message={refusal.message}
      choices={onChooseFile && [{ label: 'Choose another file', onPress: onChooseFile }]}
      cancelLabel={onChooseFile ? 'Cancel' : 'OK'}
      onClose={onClose}
    >
      {refusal.detail && !isDetailShown ? (
        <View style={styles.chip}>
          <Chip icon="chevron-down" label="Show details" onPress={() => setIsDetailShown(true)} />
        </View>
      ) : null}
      {isDetailShown && (
        <Card variant="padded">
          <AppText selectable variant="smallCode" color="textSecondary">
            {refusal.detail}
          </AppText>
        </Card>
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', marginVertical: -SPACING.smallGap },
});
