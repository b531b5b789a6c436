import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAutomation } from '../../hooks/useAutomation';
import { useSettings } from '../../hooks/useSettings';
import { useStoredData } from '../../hooks/useStoredData';
import { describeMailAccounts } from '../MailSettings/describeMailAccounts';
import { BillingDaySheet } from './BillingDaySheet';
import { FontsRow } from './FontsRow';

export function ContentSection(): ReactElement {
  const navigation = useAppNavigation();
  const { settings, updateSettings } = useSettings();
  const { accounts } = useStoredData('mailAccounts');
  const automation = useAutomation();
  const [isBillingDaySheetOpen, setIsBillingDaySheetOpen] = useState(false);

  return (
    <Section title="Content">
      <Card>
        <FontsRow />
        <ListRow
          icon="star-outline"
          title="Icon sets"
          subtitle="Weather, battery and moon"
          onPress={() => navigation.navigate('IconSets')}
        />
        <ListRow
          icon="email-outline"
          title="Mail accounts"
          subtitle={describeMailAccounts(accounts)}
          onPress={() => navigation.navigate('MailSettings')}
        />
        <ListRow
          icon="swap-vertical"
          title="Data billing day"
          subtitle={`Day ${settings.billingDay} of each month`}
          onPress={() => setIsBillingDaySheetOpen(true)}
        />
        <ListRow
          icon="robot-outline"
          title="Automation"
          subtitle={automation.summary}
          onPress={() => navigation.navigate('AutomationSettings')}
        />
      </Card>
      {isBillingDaySheetOpen && (
        <BillingDaySheet
          value={settings.billingDay}
          onChange={billingDay => updateSettings({ billingDay })}
          onClose={() => setIsBillingDaySheetOpen(false)}
        />
      )}
    </Section>
  );
}
