import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import type { VariableOwnerId } from '../../../engine/editing/variables/variableLists';
import {
  deleteVariable,
  listComputedUsages,
  listVariableUsages,
  type VariableUsage,
} from '../../../engine/editing/variables/variableReferences';
import { useDraftCommands } from '../../../hooks/editor/useDraftCommands';
import { useDraftTemplate } from '../../../hooks/editor/useEditorState';
import type { TemplateVariable } from '../../../types/templateVariable';
import { formatCount } from '../../../utils/formatCount';

const MAX_LISTED_USAGE_COUNT = 5;

interface DeleteVariableSheetProps {
  title: string;
  ownerId: VariableOwnerId;
  variable: TemplateVariable;
  onClose: () => void;
}

function describeUsages(usages: readonly VariableUsage[]): string {
  const lines = usages.slice(0, MAX_LISTED_USAGE_COUNT).map(usage => usage.description);
  const remainingCount = usages.length - lines.length;
  return (remainingCount > 0 ? [...lines, `and ${remainingCount} more`] : lines).join('\n');
}

export function DeleteVariableSheet({ title, ownerId, variable, onClose }: DeleteVariableSheetProps): ReactElement {
  const draftTemplate = useDraftTemplate();
  const usages = listVariableUsages(draftTemplate, ownerId, variable);
  const computedUsages = listComputedUsages(draftTemplate, ownerId, variable);
  const { updateTemplate } = useDraftCommands();
  const links = usages.filter(usage => usage.keepsValue);
  const formulas = usages.filter(usage => !usage.keepsValue);

  const handleDelete = (): void => {
    onClose();
    updateTemplate(template => deleteVariable(template, ownerId, variable));
  };

  return (
    <ConfirmSheet
      title={`Delete ${title}?`}
      message={usages.length + computedUsages.length === 0 ? 'Nothing uses it.' : undefined}
      choices={[{ label: 'Delete', variant: 'destructive', onPress: handleDelete }]}
      onClose={onClose}
    >
      {links.length > 0 && (
        <Notice
          icon="link-variant"
          title={`${formatCount(links.length, 'linked field')} will keep the current value`}
          message={describeUsages(links)}
        />
      )}
      {formulas.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(formulas.length, 'formula')} will show an error`}
          message={describeUsages(formulas)}
        />
      )}
      {computedUsages.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(computedUsages.length, 'formula')} may lose a value`}
          message={describeUsages(computedUsages)}
        />
      )}
    </ConfirmSheet>
  );
}
