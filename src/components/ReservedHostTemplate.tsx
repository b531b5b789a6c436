import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useOpenWidget } from '../hooks/widgets/useOpenWidget';
import type { ReservedHost } from '../tasks/widgets/readReservedHost';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { Section } from './Section';
import { TemplateThumbnail } from './TemplateThumbnail';

interface ReservedHostTemplateProps {
  hostId: number;
  assignment: ReservedHost['assignment'];
  /** Guards choosing another template. */
  runIfAllowed?: (command: () => void) => void;
}

/** The template shown in the lock-screen notification or the launcher plugin, with the controls to change it. */
export function ReservedHostTemplate({
  hostId,
  assignment,
  runIfAllowed = command => command(),
}: ReservedHostTemplateProps): ReactElement {
  const navigation = useAppNavigation();
  const openWidget = useOpenWidget();

  if (!assignment) {
    const handleChoose = (): void => runIfAllowed(() => navigation.navigate('TemplatePicker', { hostId }));
    return <Button label="Choose a design" icon="shape-outline" onPress={handleChoose} />;
  }

  const { instance, template } = assignment;

  return (
    <Section title="Design">
      <Card>
        <View>
          <Backdrop name="dusk" style={styles.backdrop}>
            <TemplateThumbnail template={template} size={instance} style={{ height: instance.heightDp }} />
          </Backdrop>
          <ListRow
            icon="pencil-outline"
            title={template.name}
            subtitle="Edit this design"
            onPress={() => openWidget(instance, 'Editor')}
          />
        </View>
        <ListRow
          icon="swap-horizontal"
          title="Choose another design"
          onPress={() => runIfAllowed(() => openWidget(instance, 'TemplatePicker'))}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  backdrop: { padding: SPACING.gutter },
});
