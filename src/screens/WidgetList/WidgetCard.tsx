import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Backdrop, type BackdropName } from '../../components/Backdrop';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { TemplateThumbnail } from '../../components/TemplateThumbnail';
import { SURFACE_LABELS } from '../../constants/surfaceLabels';
import { SPACING } from '../../constants/theme';
import type { AssignedWidget } from '../../hooks/widgets/usePlacedWidgets';
import { formatGridSize } from '../../utils/gridSize';

const MAX_PREVIEW_HEIGHT_DP = 280;

interface WidgetCardProps {
  widget: AssignedWidget;
  backdropName: BackdropName;
  onPress: (widget: AssignedWidget) => void;
  onMenuPress: (widget: AssignedWidget) => void;
}

export const WidgetCard = memo(function WidgetCard({ widget, backdropName, onPress, onMenuPress }: WidgetCardProps) {
  const { instance, template } = widget;
  const details = `${formatGridSize(instance)} · ${SURFACE_LABELS[instance.surface]}`;
  const previewSize = {
    aspectRatio: instance.widthDp / instance.heightDp,
    maxHeight: Math.min(instance.heightDp, MAX_PREVIEW_HEIGHT_DP),
  };

  return (
    <Card variant="plain">
      <Pressable
        role="button"
        aria-label={`${template.name}, ${details}${instance.locked ? ', locked' : ''}`}
        onPress={() => onPress(widget)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Backdrop name={backdropName} style={styles.backdrop}>
          <TemplateThumbnail template={template} size={instance} style={[styles.preview, previewSize]} />
        </Backdrop>
        <View style={styles.footer}>
          <View style={styles.texts}>
            <AppText variant="button" numberOfLines={1}>
              {template.name}
            </AppText>
            <AppText variant="caption" color="textHint" numberOfLines={1}>
              {details}
            </AppText>
          </View>
          {instance.locked && <Chip icon="lock" label="Locked" />}
        </View>
      </Pressable>
      <View style={styles.menuButton}>
        <IconButton
          icon="dots-vertical"
          label={`More for ${template.name}`}
          color="textSecondary"
          onPress={() => onMenuPress(widget)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  backdrop: { alignItems: 'center', paddingHorizontal: SPACING.gutter, paddingVertical: 17 },
  preview: { width: '100%' },
  footer: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.smallGap,
    paddingLeft: SPACING.cardPadding,
    paddingRight: 52,
  },
  texts: { flex: 1 },
  menuButton: { position: 'absolute', right: 2, bottom: 6 },
});
