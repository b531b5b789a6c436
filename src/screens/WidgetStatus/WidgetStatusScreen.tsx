import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { COLORS, SIZES } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWidgetStatus } from '../../hooks/widgets/useWidgetStatus';
import { ProblemRow } from './ProblemRow';
import { SCHEDULER_PROBLEM_TEXTS, type SchedulerFixId } from './problemTexts';
import { SchedulerSection } from './SchedulerSection';
import { WidgetStatusCard } from './WidgetStatusCard';

const TITLE = 'Widget status';
const POLL_INTERVAL_MS = 3000;

export function WidgetStatusScreen(): ReactElement {
  const navigation = useAppNavigation();
  const status = useWidgetStatus(POLL_INTERVAL_MS);
  const report = status.query.value;

  if (!report) return <QueryFallback title={TITLE} query={status.query} />;

  const schedulerFixes: Record<SchedulerFixId, () => void> = {
    refresh: status.refreshNow,
    restartService: status.restartService,
    openAppDetails: () => status.openSystemSettings('appDetails'),
    openExactAlarms: () => status.openSystemSettings('exactAlarms'),
  };
  const hasWidgets = report.widgets.length > 0;
  const refreshControl = status.isRefreshing ? (
    <ActivityIndicator accessibilityLabel="Updating" color={COLORS.accent} style={styles.indicator} />
  ) : (
    <IconButton icon="refresh" label="Update all widgets now" color="accent" onPress={status.refreshNow} />
  );

  return (
    <ScrollScreen title={TITLE}>
      {hasWidgets ? (
        <>
          <Card>
            <ListRow
              icon={status.hasProblems ? 'alert-outline' : 'heart-pulse'}
              iconColor={status.hasProblems ? 'warning' : 'accent'}
              title={status.summary}
              subtitle={status.hasProblems ? 'Each cause and its fix is below' : 'Redrawn only when something changes'}
              trailing={refreshControl}
            />
            {report.schedulerProblems.map(problem => (
              <ProblemRow key={problem} text={SCHEDULER_PROBLEM_TEXTS[problem]} onFix={id => schedulerFixes[id]()} />
            ))}
          </Card>
          <Section title="Widgets">
            {report.widgets.map(widget => (
              <WidgetStatusCard
                key={widget.hostId}
                status={widget}
                nowMs={report.nowMs}
                onRefresh={status.refreshNow}
                onRequestPermission={status.requestPermission}
              />
            ))}
          </Section>
        </>
      ) : (
        <EmptyState
          icon="heart-pulse"
          title="No widgets yet"
          message="Once you place one, you’ll see here when it updates and whether anything is wrong."
        >
          <Button label="Browse designs" variant="secondary" onPress={() => navigation.navigate('TemplatePicker')} />
        </EmptyState>
      )}
      <SchedulerSection
        status={report.scheduler}
        onOpenBatterySettings={() => status.openSystemSettings('batteryOptimization')}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  indicator: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
