import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { compileField } from '../../engine/expression/compileField';
import { createEvaluationContext } from '../../engine/expression/evaluationContext';
import { convertToDisplayText } from '../../engine/expression/fieldResults';
import { createRootScope } from '../../engine/expression/scope';
import { useCopyText } from '../../hooks/useCopyText';
import type { Snapshot } from '../../types/snapshot';

const NO_WIDGET_SIZE = { widthDp: 0, heightDp: 0 };

interface UnreadCountRowProps {
  title: string;
  icon?: IconName;
  /** The reference that shows this count in a widget. */
  reference: string;
  snapshot: Snapshot;
}

export function UnreadCountRow({ title, icon, reference, snapshot }: UnreadCountRowProps): ReactElement {
  const copyText = useCopyText();
  const field = compileField(reference, 'text', createRootScope());
  const countText = convertToDisplayText(field.evaluate(createEvaluationContext(snapshot, NO_WIDGET_SIZE)), snapshot);

  return (
    <ListRow
      title={title}
      icon={icon}
      onPress={() => copyText(reference, reference)}
      subtitle={
        <AppText variant="smallCode" color="textHint">
          {reference}
        </AppText>
      }
      trailing={
        <AppText aria-label={`${title}: ${countText} unread`} variant="section" color="liveValue" style={styles.count}>
          {countText}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingRight: 6 },
});
