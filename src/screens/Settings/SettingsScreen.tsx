import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';
import { AboutSection } from './AboutSection';
import { ContentSection } from './ContentSection';
import { ProCard } from './ProCard';
import { SharingSection } from './SharingSection';
import { UpdatesSection } from './UpdatesSection';
import { WeatherSection } from './WeatherSection';

export function SettingsScreen(): ReactElement {
  return (
    <ScrollScreen title="Settings">
      <ProCard />
      <WeatherSection />
      <UpdatesSection />
      <ContentSection />
      <SharingSection />
      <AboutSection />
    </ScrollScreen>
  );
}
