import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SIZES } from '../../constants/theme';
import { formatElapsedTime } from '../../engine/time/formatElapsedTime';
import { MS_PER_MINUTE } from '../../engine/time/timeUnits';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWidgetStatus } from '../../hooks/widgets/useWidgetStatus';
import type { StatusReport } from '../../tasks/status/readStatusReport';

const CAPTION_HEIGHT_DP = 18;
const LINK_PADDING_DP = (SIZES.touchTarget - CAPTION_HEIGHT_DP) / 2;

interface WidgetListHeadingProps {
  widgetCount: number;
}

/** Null if no widget has been drawn. */
function describeLastUpdate({ widgets, nowMs }: StatusReport): string | null {
  const updateTimesMs = widgets.flatMap(({ details }) => details?.activity.lastUpdateAtMs ?? []);
  return updateTimesMs.length > 0 ? `updated ${formatElapsedTime(nowMs - Math.max(...updateTimesMs))}` : null;
}

export function WidgetListHeading({ widgetCount }: WidgetListHeadingProps): ReactElement {
  const navigation = useAppNavigation();
  const { query, summary, hasProblems } = useWidgetStatus(MS_PER_MINUTE);
  const status = hasProblems ? summary.toLowerCase() : query.value && describeLastUpdate(query.value);
  const subtitle = status ? `${widgetCount} placed · ${status}` : `${widgetCount} placed`;

  return (
    <View>
      <AppText role="heading" variant="heading">
        Your widgets
      </AppText>
      {hasProblems ? (
        <Pressable
          role="button"
          onPress={() => navigation.navigate('WidgetStatus')}
          style={({ pressed }) => [styles.link, pressed && styles.pressed]}
        >
          <AppText variant="caption" color="warning" style={styles.linkText}>
            {subtitle}
          </AppText>
          <Icon name="chevron-right" size={16} color="warning" />
        </Pressable>
      ) : (
        <AppText variant="caption" color="textHint">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives a full touch target without moving the list.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: LINK_PADDING_DP,
    marginVertical: -LINK_PADDING_DP,
  },
  linkText: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
