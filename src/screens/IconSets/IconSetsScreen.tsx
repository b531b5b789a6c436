import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { useAssetRelease } from '../../hooks/assets/useAssetRelease';
import { useIconSets } from '../../hooks/assets/useIconSets';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconSetCard } from './IconSetCard';

const SECTIONS = [
  { origin: 'user', title: 'Yours' },
  { origin: 'theme', title: 'From themes' },
  { origin: 'bundled', title: 'Built in' },
] as const;

export function IconSetsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const iconSets = useIconSets();
  const sections = SECTIONS.map(({ origin, title }) => ({
    title,
    iconSets: iconSets.filter(iconSet => iconSet.origin === origin),
  })).filter(section => section.iconSets.length > 0);
  useAssetRelease();

  return (
    <ScrollScreen title="Icon sets">
      {!iconSets.some(iconSet => iconSet.origin === 'user') && (
        <Notice
          icon="pencil-outline"
          title="Make your own"
          message="Open a set and duplicate it, then swap any icon for another symbol or a picture."
        />
      )}
      {sections.map(section => (
        <Section key={section.title} title={section.title}>
          {section.iconSets.map(iconSet => (
            <IconSetCard
              key={iconSet.id}
              iconSet={iconSet}
              onPress={() => navigation.navigate('IconSetEditor', { iconSetId: iconSet.id })}
            />
          ))}
        </Section>
      ))}
    </ScrollScreen>
  );
}
