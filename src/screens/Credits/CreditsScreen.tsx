import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { LinkCard } from '../../components/LinkCard';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { WEATHER_CREDITS } from '../../constants/weatherProviders';
import { LICENCES, PLACE_CREDITS, type Licence } from './credits';
import { LicenceSheet } from './LicenceSheet';

export function CreditsScreen(): ReactElement {
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);

  return (
    <ScrollScreen title="Credits and privacy">
      <Section title="Privacy">
        <Card>
          <ListRow
            icon="shield-check-outline"
            title="No account, no server"
            subtitle="Your calendar, calls, messages and mail are read on this phone and never leave it."
          />
          <ListRow
            icon="weather-partly-cloudy"
            title="Weather"
            subtitle="While a widget shows weather, the provider receives the place’s coordinates and your IP address."
          />
          <ListRow
            icon="google-play"
            title="Ads and purchases"
            subtitle="Google shows the ads in the free version and handles your purchase of Inlay Pro."
          />
        </Card>
      </Section>
      <Section title="Weather">
        <LinkCard links={WEATHER_CREDITS} />
      </Section>
      <Section title="Places and dates">
        <LinkCard links={PLACE_CREDITS} />
      </Section>
      <Section title="Licences">
        <Card>
          {LICENCES.map(licence => (
            <ListRow
              key={licence.path}
              title={licence.title}
              subtitle={licence.detail}
              onPress={() => setOpenLicence(licence)}
            />
          ))}
        </Card>
      </Section>
      {openLicence && <LicenceSheet licence={openLicence} onClose={() => setOpenLicence(null)} />}
    </ScrollScreen>
  );
}
