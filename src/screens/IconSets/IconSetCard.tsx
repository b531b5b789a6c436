import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconKeySample } from '../../components/IconKeySample';
import { ScalePressable } from '../../components/ScalePressable';
import { ICON_SET_MODE_LABELS } from '../../constants/iconSetLabels';
import { SPACING } from '../../constants/theme';
import type { IconSet } from '../../types/assets';
import type { IconMode } from '../../types/layer';

const PREVIEW_SIZE_DP = 34;
const PREVIEW_KEYS: Readonly<Record<IconMode, readonly string[]>> = {
  static: ['star', 'heart', 'home', 'calendar', 'wifi', 'alarm'],
  weather: ['800', '800n', '802', '500', '600', '200'],
  battery: ['0', '20', '40', '60', '80', '100'],
  moon: ['0.125', '0.25', '0.375', '0.5', '0.75', '0.875'],
};

interface IconSetCardProps {
  iconSet: IconSet;
  onPress: () => void;
}

export function IconSetCard({ iconSet, onPress }: IconSetCardProps): ReactElement {
  const modeLabel = ICON_SET_MODE_LABELS[iconSet.mode];

  return (
    <ScalePressable role="button" aria-label={`${iconSet.name}, ${modeLabel}`} onPress={onPress}>
      <Card variant="padded">
        <View style={styles.row}>
          <AppText numberOfLines={1} style={styles.name}>
            {iconSet.name}
          </AppText>
          <AppText variant="caption" color="textHint">
            {modeLabel}
          </AppText>
          <Icon name="chevron-right" color="textHint" />
        </View>
        <View style={styles.row}>
          {PREVIEW_KEYS[iconSet.mode].map(iconKey => (
            <IconKeySample key={iconKey} iconSet={iconSet} iconKey={iconKey} sizeDp={PREVIEW_SIZE_DP} />
          ))}
        </View>
      </Card>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.smallGap },
  name: { flex: 1 },
});
