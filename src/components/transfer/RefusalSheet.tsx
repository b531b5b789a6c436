import type { ReactElement } from 'react';
import type { Refusal } from '../../types/transfer';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';

interface RefusalSheetProps {
  refusal: Refusal;
  /** Offers another file. */
  onChooseFile?: () => void;
  onClose: () => void;
}

export function RefusalSheet({ refusal, onChooseFile, onClose }: RefusalSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title={refusal.title}
      message={refusal.message}
      choices={onChooseFile && [{ label: 'Choose another file', onPress: onChooseFile }]}
      cancelLabel="Done"
      onClose={onClose}
    >
      {refusal.detail ? (
        <Card variant="padded">
          <AppText selectable variant="smallCode" color="textSecondary">
            {refusal.detail}
          </AppText>
        </Card>
      ) : null}
    </ConfirmSheet>
  );
}
