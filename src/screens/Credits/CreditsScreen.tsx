import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { LinkCard } from '../../components/LinkCard';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { WEATHER_CREDITS } from '../../constants/weatherProviders';
import { LICENSES, LOCATION_CREDITS, type License } from './credits';
import { LicenseSheet } from './LicenseSheet';

export function CreditsScreen(): ReactElement {
  const [openLicense, setOpenLicense] = useState<License | null>(null);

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
        <LinkCard links={LOCATION_CREDITS} />
      </Section>
      <Section title="Licences">
        <Card>
          {LICENSES.map(license => (
            <ListRow
              key={license.path}
              title={license.title}
              subtitle={license.detail}
              onPress={() => setOpenLicense(license)}
            />
          ))}
        </Card>
      </Section>
      {openLicense && <LicenseSheet license={openLicense} onClose={() => setOpenLicense(null)} />}
    </ScrollScreen>
  );
}
