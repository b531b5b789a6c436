import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { SURFACE_LABELS } from '../../constants/surfaceLabels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStorageFaults } from '../../hooks/useStorageFaults';
import { useStoredData } from '../../hooks/useStoredData';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import { useOpenWidget } from '../../hooks/widgets/useOpenWidget';
import type { HostWidget } from '../../services/WidgetHost';
import { formatCount } from '../../utils/formatCount';
import { formatGridSize } from '../../utils/gridSize';

interface WidgetListNoticesProps {
  unassignedWidgets: readonly HostWidget[];
}

export function WidgetListNotices({ unassignedWidgets }: WidgetListNoticesProps): ReactElement {
  const navigation = useAppNavigation();
  const { damagedFileCount, hasNewerData, dismissDamagedFiles } = useStorageFaults();
  const { storedDraft, resumeStoredDraft, discardStoredDraft } = useStoredDraft();
  const openWidget = useOpenWidget();
  const draftInstance = useStoredData('instances').find(({ hostId }) => hostId === storedDraft?.hostId);

  // The widget may have been locked since the draft was stored.
  const handleResume = (): void => (draftInstance?.locked ? openWidget(draftInstance, 'Editor') : resumeStoredDraft());

  return (
    <>
      {storedDraft && (
        <Notice
          icon="history"
          title="Pick up where you left off"
          message={`Your changes to “${storedDraft.draft.template.name}” aren’t saved yet.`}
          actions={[
            { label: 'Continue editing', onPress: handleResume },
            { label: 'Discard changes', onPress: discardStoredDraft },
          ]}
        />
      )}
      {hasNewerData && (
        <Notice
          tone="warning"
          title="Update the app"
          message="Some of your things were saved by a newer version of Inlay. They are untouched, and will be back after you update."
        />
      )}
      {damagedFileCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(damagedFileCount, 'saved file')} couldn’t be opened`}
          message="A design or a setting may be missing. Nothing was deleted, and everything else works as usual."
          actions={[{ label: 'OK', onPress: dismissDamagedFiles }]}
        />
      )}
      {unassignedWidgets.map(({ hostId, surface, sizes: [size] }) => (
        <Notice
          key={hostId}
          icon="widgets-outline"
          title="A widget is waiting for a design"
          message={size ? `${formatGridSize(size)} · ${SURFACE_LABELS[surface]}` : SURFACE_LABELS[surface]}
          actions={[{ label: 'Choose a design', onPress: () => navigation.navigate('TemplatePicker', { hostId }) }]}
        />
      ))}
    </>
  );
}
