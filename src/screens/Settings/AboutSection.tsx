import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';

export function AboutSection(): ReactElement {
  const navigation = useAppNavigation();
  const { appVersion } = useRuntime().services.deviceData.getBuildConfiguration();

  return (
    <Section title="About" footer={`Inlay ${appVersion}`}>
      <Card>
        <ListRow
          icon="information-outline"
          title="Credits and privacy"
          subtitle="Data sources, fonts and licences"
          onPress={() => navigation.navigate('Credits')}
        />
      </Card>
    </Section>
  );
}
