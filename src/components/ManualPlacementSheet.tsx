import type { ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { StepList } from './StepList';

interface ManualPlacementSheetProps {
  templateName: string;
  onClose: () => void;
}

/** The steps to place a template, for a launcher that does not take pin requests. */
export function ManualPlacementSheet({ templateName, onClose }: ManualPlacementSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Add it from your home screen"
      message="Your launcher doesn’t let apps add widgets for you."
      cancelLabel="Done"
      onClose={onClose}
    >
      <StepList
        steps={[
          'Touch and hold an empty spot on your home screen',
          'Tap Widgets, then drag Inlay onto the screen',
          `Choose “${templateName}”`,
        ]}
      />
    </ConfirmSheet>
  );
}
