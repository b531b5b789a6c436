import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Backdrop } from '../../components/Backdrop';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PermissionChip } from '../../components/PermissionChip';
import { TemplateThumbnail } from '../../components/TemplateThumbnail';
import { SURFACE_LABELS } from '../../constants/surfaceLabels';
import { RADII, SPACING } from '../../constants/theme';
import { formatElapsedTime } from '../../engine/time/formatElapsedTime';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenWidget } from '../../hooks/widgets/useOpenWidget';
import type { PermissionId } from '../../types/permission';
import type { WidgetStatus } from '../../types/widgetStatus';
import { capitalize } from '../../utils/capitalize';
import { formatCount } from '../../utils/formatCount';
import { formatGridSize } from '../../utils/gridSize';
import { describeNextUpdate } from './describeNextUpdate';
import { ProblemRow } from './ProblemRow';
import { describeProblem, type FixId } from './problemTexts';

interface WidgetStatusCardProps {
  status: WidgetStatus;
  nowMs: number;
  onRefresh: () => void;
  onRequestPermission: (permission: PermissionId) => void;
}

function listFacts(details: NonNullable<WidgetStatus['details']>, nowMs: number): [label: string, value: string][] {
  const { activity, triggers, nextUpdateAtMs } = details;
  return [
    [
      'Last changed',
      activity.lastUpdateAtMs === null ? 'Not yet' : capitalize(formatElapsedTime(nowMs - activity.lastUpdateAtMs)),
    ],
    ['Next update', capitalize(describeNextUpdate(triggers, nextUpdateAtMs === null ? null : nextUpdateAtMs - nowMs))],
    ['Today', `${formatCount(activity.redrawCount, 'redraw')} · ${formatCount(activity.requestCount, 'request')}`],
  ];
}

export function WidgetStatusCard({
  status,
  nowMs,
  onRefresh,
  onRequestPermission,
}: WidgetStatusCardProps): ReactElement {
  const { hostId, surface, details, problems } = status;
  const navigation = useAppNavigation();
  const openWidget = useOpenWidget();
  const hasProblems = problems.length > 0;

  const fixes: Record<FixId, () => void> = {
    refresh: onRefresh,
    editTemplate: () => details && openWidget(details.instance, 'Editor'),
    chooseTemplate: () => navigation.navigate('TemplatePicker', { hostId }),
    openLocations: () => navigation.navigate('Locations'),
    openWeatherSettings: () => navigation.navigate('WeatherSettings'),
    openMailSettings: () => navigation.navigate('MailSettings'),
    openAutomationSettings: () => navigation.navigate('AutomationSettings'),
  };

  return (
    <Card>
      <View>
        <ListRow
          leading={
            <Backdrop style={styles.backdrop}>
              {details && (
                <TemplateThumbnail template={details.template} size={details.instance} style={styles.thumbnail} />
              )}
            </Backdrop>
          }
          title={details?.template.name ?? 'Empty widget'}
          subtitle={
            details ? `${formatGridSize(details.instance)} · ${SURFACE_LABELS[surface]}` : SURFACE_LABELS[surface]
          }
          trailing={
            <View
              accessible
              role="img"
              aria-label={hasProblems ? 'Needs attention' : 'Up to date'}
              style={styles.badge}
            >
              <Icon name={hasProblems ? 'alert-circle' : 'check-circle'} color={hasProblems ? 'warning' : 'accent'} />
            </View>
          }
        />
        {details && (
          <View style={styles.facts}>
            {listFacts(details, nowMs).map(([label, value]) => (
              <View key={label} accessible style={styles.fact}>
                <AppText variant="caption" color="textHint">
                  {label}
                </AppText>
                <AppText variant="caption" style={styles.value}>
                  {value}
                </AppText>
              </View>
            ))}
          </View>
        )}
      </View>
      {problems.map(problem => (
        <ProblemRow key={JSON.stringify(problem)} text={describeProblem(problem)} onFix={fixId => fixes[fixId]()}>
          {problem.type === 'permission' && (
            <PermissionChip permission={problem.permission} onRequest={onRequestPermission} />
          )}
        </ProblemRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  backdrop: { width: 84, height: 52, marginVertical: 4, padding: 5, borderRadius: RADII.chip },
  thumbnail: { flex: 1 },
  badge: { paddingRight: 4 },
  facts: { gap: 6, paddingTop: 2, paddingHorizontal: SPACING.cardPadding, paddingBottom: SPACING.cardPadding },
  fact: { flexDirection: 'row', gap: SPACING.cardPadding },
  value: { flex: 1, textAlign: 'right' },
});
