import type { ComponentProps, ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { useTemplateCheck, type CheckResult } from '../../../hooks/editor/useTemplateCheck';
import { formatCount } from '../../../utils/formatCount';

interface CheckChipProps {
  onPress: () => void;
}

function describeResult(result: CheckResult): Pick<ComponentProps<typeof Chip>, 'label' | 'icon' | 'iconColor'> {
  switch (result.status) {
    case 'pending':
      return { label: 'Checking…', icon: 'progress-check', iconColor: 'textHint' };
    case 'failed':
      return { label: 'Not checked', icon: 'help-circle-outline', iconColor: 'textHint' };
    case 'done':
      return result.findings.length === 0
        ? { label: 'No problems', icon: 'check-circle-outline', iconColor: 'accent' }
        : { label: formatCount(result.findings.length, 'problem'), icon: 'alert-outline', iconColor: 'warning' };
  }
}

export function CheckChip({ onPress }: CheckChipProps): ReactElement {
  const { result } = useTemplateCheck();
  return <Chip {...describeResult(result)} variant="overlay" onPress={onPress} />;
}
