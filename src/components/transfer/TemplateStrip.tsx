import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { Template } from '../../types/template';
import { Backdrop, type BackdropName } from '../Backdrop';
import { Icon } from '../Icon';
import { TemplateThumbnail } from '../TemplateThumbnail';

/** The summed aspect ratios that fit side by side at a legible size. */
const MAX_STRIP_ASPECT_RATIO = 3.4;
const MAX_THUMBNAIL_COUNT = 3;

interface TemplateStripProps {
  templates: readonly Template[];
  backdropName?: BackdropName;
  style?: StyleProp<ViewStyle>;
}

const getAspectRatio = ({ widthDp, heightDp }: Template): number => widthDp / heightDp;

function selectVisibleTemplates(templates: readonly Template[]): Template[] {
  const selection: Template[] = [];
  let aspectRatio = 0;
  for (const template of templates.slice(0, MAX_THUMBNAIL_COUNT)) {
    aspectRatio += getAspectRatio(template);
    if (selection.length === 0 || aspectRatio <= MAX_STRIP_ASPECT_RATIO) selection.push(template);
  }
  return selection;
}

/** The first few templates side by side on a wallpaper, as a cover. */
export function TemplateStrip({ templates, backdropName = 'dusk', style }: TemplateStripProps): ReactElement {
  return (
    <Backdrop name={backdropName} style={[styles.strip, style]}>
      {templates.length === 0 && <Icon name="palette-outline" size={44} />}
      {selectVisibleTemplates(templates).map(template => (
        <TemplateThumbnail
          key={template.id}
          template={template}
          exampleData="unmarked"
          style={[styles.thumbnail, { flex: getAspectRatio(template) }]}
        />
      ))}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: 150,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    padding: 16,
  },
  thumbnail: { alignSelf: 'stretch' },
});
