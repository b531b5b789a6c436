import type { ReactElement } from 'react';
import type { Option } from '../../../components/option';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { FieldFrame } from './FieldFrame';
import { SelectControl } from './SelectControl';

/** More segments than this do not fit a 360 dp screen at a large font scale. */
const MAX_SEGMENT_COUNT = 4;

interface ChoiceControlProps {
  label: string;
  options: readonly Option<string>[];
  value: string;
  onChange: (value: string) => void;
}

export function ChoiceControl(props: ChoiceControlProps): ReactElement {
  if (props.options.length > MAX_SEGMENT_COUNT) return <SelectControl {...props} />;

  return (
    <FieldFrame label={props.label}>
      <SegmentedControl {...props} />
    </FieldFrame>
  );
}
