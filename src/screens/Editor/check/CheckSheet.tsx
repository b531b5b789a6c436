import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { LoadingState } from '../../../components/LoadingState';
import { Notice } from '../../../components/Notice';
import type { Finding } from '../../../engine/check/finding';
import { useTemplateCheck } from '../../../hooks/editor/useTemplateCheck';
import { CanvasSheet } from '../canvas/CanvasSheet';
import { CheckedStates } from './CheckedStates';
import { FindingRow } from './FindingRow';

/** One fault that many layers share would otherwise mount hundreds of rows. */
const MAX_LISTED_FINDING_COUNT = 30;

interface CheckSheetProps {
  onClose: () => void;
}

export function CheckSheet({ onClose }: CheckSheetProps): ReactElement {
  const { result, isOutdated, retryCheck } = useTemplateCheck();

  return (
    <CanvasSheet title="Design check" isBusy={isOutdated} onClose={onClose}>
      {result.status === 'pending' && <LoadingState />}
      {result.status === 'failed' && (
        <Notice
          tone="error"
          title="The check didn’t finish"
          message="You can still edit and save your design."
          actions={[{ label: 'Try again', onPress: retryCheck }]}
        />
      )}
      {result.status === 'done' && (
        <>
          <FindingList findings={result.findings} />
          <CheckedStates />
        </>
      )}
    </CanvasSheet>
  );
}

function FindingList({ findings }: { findings: readonly Finding[] }): ReactElement {
  if (findings.length === 0) {
    return (
      <Notice
        tone="success"
        title="No problems found"
        message="Nothing is cut off, outside the widget or hard to read, and every formula works."
      />
    );
  }

  const unlistedCount = findings.length - MAX_LISTED_FINDING_COUNT;
  return (
    <>
      <Card>
        {findings.slice(0, MAX_LISTED_FINDING_COUNT).map(finding => (
          <FindingRow key={finding.id} finding={finding} />
        ))}
      </Card>
      {unlistedCount > 0 && <Notice message={`${unlistedCount} more will be listed as you fix these.`} />}
    </>
  );
}
