import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FontSample } from '../../components/FontSample';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../constants/theme';
import type { FontListItem } from './fontSections';

const SAMPLE_TEXT = 'Friday 09:41 · 18°';
const SAMPLE_FONT_SIZE = 26;
const MAX_SAMPLE_WIDTH_DP = 360;

export const FontCard = memo(function FontCard({ title, detail, fontId }: Omit<FontListItem, 'key'>) {
  const contentWidthDp = useWindowDimensions().width - 2 * (SPACING.gutter + SPACING.cardPadding);
  const sampleWidthDp = Math.min(contentWidthDp, MAX_SAMPLE_WIDTH_DP);

  if (fontId === null) {
    return (
      <Card style={styles.card}>
        <ListRow icon="alert-outline" iconColor="warning" title={title} subtitle={detail} />
      </Card>
    );
  }
  return (
    <Card variant="padded" style={[styles.card, styles.fontCard]}>
      <View style={styles.heading}>
        <AppText variant="label" color="textSecondary" numberOfLines={1} style={styles.name}>
          {title}
        </AppText>
        <AppText variant="caption" color="textHint" numberOfLines={1} style={styles.detail}>
          {detail}
        </AppText>
      </View>
      <FontSample text={SAMPLE_TEXT} fontId={fontId} fontSize={SAMPLE_FONT_SIZE} widthDp={sampleWidthDp} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: SPACING.smallGap },
  fontCard: { gap: 0, paddingBottom: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  name: { maxWidth: '60%' },
  detail: { flex: 1, textAlign: 'right' },
});
