import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { BackdropName } from '../../components/Backdrop';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { TemplateStrip } from '../../components/transfer/TemplateStrip';
import type { InstalledTheme } from '../../hooks/themes/useThemes';
import { describeThemeContent } from '../../utils/describeThemeContent';

interface ThemeCardProps {
  theme: InstalledTheme;
  backdropName: BackdropName;
  onPress: () => void;
}

export function ThemeCard({ theme, backdropName, onPress }: ThemeCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={theme.name}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Card>
        <TemplateStrip templates={theme.templates} backdropName={backdropName} />
        <ListRow
          title={theme.name}
          subtitle={describeThemeContent(theme)}
          trailing={<Icon name="chevron-right" color="textHint" />}
        />
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
});
