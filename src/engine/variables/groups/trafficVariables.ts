import type { ByteCounts, TrafficPeriod, TrafficTotals } from '../../../types/snapshot';
import { createDateTime } from '../../expression/values';
import { getTrafficPeriodRanges } from '../trafficPeriods';
import { createVariableFactory, type VariableDefinition } from '../variableDefinition';

function sumByteCounts({ mobile, wifi }: TrafficTotals): ByteCounts | null {
  if (mobile === null || wifi === null) {
    return mobile ?? wifi;
  }
  return { received: mobile.received + wifi.received, sent: mobile.sent + wifi.sent };
}

const NETWORKS: readonly (readonly [string, string, (totals: TrafficTotals) => ByteCounts | null])[] = [
  ['mobile', 'Mobile data', totals => totals.mobile],
  ['wifi', 'Wi-Fi data', totals => totals.wifi],
  ['total', 'All data', sumByteCounts],
];

const PERIODS: readonly (readonly [TrafficPeriod, string])[] = [
  ['today', 'today'],
  ['yesterday', 'yesterday'],
  ['week', 'this week'],
  ['month', 'this month'],
  ['lastMonth', 'last month'],
  ['billingCycle', 'this billing cycle'],
];

const USAGE_VARIABLES = NETWORKS.flatMap(([network, networkLabel, selectCounts]) =>
  PERIODS.flatMap(([period, periodLabel]) => {
    const defineVariable = createVariableFactory(
      { group: 'Traffic', source: 'traffic', permissions: ['usageAccess'], triggers: ['interval', 'day'] },
      snapshot => {
        const totals = snapshot.traffic?.[period];
        return totals && selectCounts(totals);
      },
    );
    const path = `traffic.${network}.${period}`;
    return [
      defineVariable(path, 'bytes', `${networkLabel} ${periodLabel}`, counts => counts.received + counts.sent),
      defineVariable(`${path}.received`, 'bytes', `${networkLabel} received ${periodLabel}`, counts => counts.received),
      defineVariable(`${path}.sent`, 'bytes', `${networkLabel} sent ${periodLabel}`, counts => counts.sent),
    ];
  }),
);

const defineCycleVariable = createVariableFactory(
  { group: 'Traffic', triggers: ['day'] },
  ({ nowMs, timeZone, locale, billingDay }) => getTrafficPeriodRanges(nowMs, timeZone, locale, billingDay).billingCycle,
);

export const TRAFFIC_VARIABLES: readonly VariableDefinition[] = [
  ...USAGE_VARIABLES,
  defineCycleVariable('traffic.billingCycleStart', 'date', 'Start of this billing cycle', ({ startMs }, { timeZone }) =>
    createDateTime(startMs, timeZone, true),
  ),
  defineCycleVariable('traffic.billingCycleEnd', 'date', 'Start of the next billing cycle', ({ endMs }, { timeZone }) =>
    createDateTime(endMs, timeZone, true),
  ),
];
