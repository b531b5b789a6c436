import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getSampleTemplate } from '../storage/sampleTemplates';
import { TemplateThumbnail } from './TemplateThumbnail';

interface SampleThumbnailProps {
  sampleId: string;
  style: StyleProp<ViewStyle>;
}

/** A sample as an illustration. */
export function SampleThumbnail({ sampleId, style }: SampleThumbnailProps): ReactElement | null {
  const template = getSampleTemplate(sampleId);
  return template && <TemplateThumbnail template={template} exampleData="unmarked" style={style} />;
}
