import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAdPrivacy } from '../../hooks/billing/useAdPrivacy';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { RestorePurchaseRow } from './RestorePurchaseRow';

export function AboutSection(): ReactElement {
  const navigation = useAppNavigation();
  const { hasPrivacyOptions, showPrivacyOptions } = useAdPrivacy();
  const { appVersion } = useRuntime().services.deviceData.getBuildConfiguration();

  return (
    <Section title="About" footer={`Inlay ${appVersion}`}>
      <Card>
        <RestorePurchaseRow />
        {hasPrivacyOptions && (
          <ListRow
            icon="shield-account-outline"
            title="Ad privacy options"
            subtitle="Change what you agreed to"
            onPress={showPrivacyOptions}
          />
        )}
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
