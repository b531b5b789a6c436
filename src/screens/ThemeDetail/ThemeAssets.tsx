import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FontSample } from '../../components/FontSample';
import { IconKeySample } from '../../components/IconKeySample';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SPACING } from '../../constants/theme';
import type { InstalledTheme } from '../../hooks/themes/useThemes';
import { formatCount } from '../../utils/formatCount';

const MAX_ICON_SAMPLE_COUNT = 4;

interface ThemeAssetsProps {
  theme: InstalledTheme;
}

export function ThemeAssets({ theme: { fonts, iconSets } }: ThemeAssetsProps): ReactElement {
  return (
    <View style={styles.sections}>
      {fonts.length > 0 && (
        <Section title="Fonts">
          <Card>
            {fonts.map(font => (
              <View key={font.id} style={styles.font}>
                <FontSample text="Sunday 10 January" fontId={font.id} />
                <AppText variant="caption" color="textHint">
                  {font.name}
                </AppText>
              </View>
            ))}
          </Card>
        </Section>
      )}
      {iconSets.length > 0 && (
        <Section title="Icon sets">
          <Card>
            {iconSets.map(iconSet => (
              <ListRow
                key={iconSet.id}
                title={iconSet.name}
                subtitle={formatCount(Object.keys(iconSet.map).length, 'icon')}
                trailing={
                  <View style={styles.icons}>
                    {Object.keys(iconSet.map)
                      .slice(0, MAX_ICON_SAMPLE_COUNT)
                      .map(key => (
                        <IconKeySample key={key} iconSet={iconSet} iconKey={key} sizeDp={30} />
                      ))}
                  </View>
                }
              />
            ))}
          </Card>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.section },
  font: { paddingHorizontal: SPACING.cardPadding, paddingTop: 6, paddingBottom: SPACING.gap },
  icons: { flexDirection: 'row', gap: SPACING.smallGap, paddingRight: 4 },
});
