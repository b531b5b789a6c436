import { type ReactElement, useState } from 'react';
import { PERMISSION_TEXTS } from '../constants/permissionTexts';
import type { PermissionId } from '../types/permission';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { ConfirmSheet } from './ConfirmSheet';
import { StepList } from './StepList';

interface PermissionChipProps {
  permission: PermissionId;
  /** Called at once, or after the explanation if the permission has one. */
  onRequest: (permission: PermissionId) => void;
}

export function PermissionChip({ permission, onRequest }: PermissionChipProps): ReactElement {
  const { label, explanation } = PERMISSION_TEXTS[permission];
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);

  const handleContinue = (): void => {
    setIsExplanationOpen(false);
    onRequest(permission);
  };

  return (
    <>
      <Chip
        label={label}
        icon="lock-open-outline"
        variant="warning"
        onPress={explanation ? () => setIsExplanationOpen(true) : handleContinue}
      />
      {explanation && isExplanationOpen && (
        <ConfirmSheet
          title={label}
          message={explanation.message}
          choices={[{ label: explanation.continueLabel, onPress: handleContinue }]}
          cancelLabel="Not now"
          onClose={() => setIsExplanationOpen(false)}
        >
          <StepList steps={explanation.steps} />
          {explanation.note ? (
            <AppText variant="caption" color="textHint">
              {explanation.note}
            </AppText>
          ) : null}
        </ConfirmSheet>
      )}
    </>
  );
}
