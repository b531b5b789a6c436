import type { RefreshTrigger } from '../../types/dependencies';
import { createDependencies } from '../variables/dependencies';
import { createRefreshPlan } from './createRefreshPlan';

const createSchedule = (triggers: RefreshTrigger[], nextChangeAtMs: number | null = null) => ({
  dependencies: createDependencies({ triggers }),
  nextChangeAtMs,
});

test('a static widget gives a plan without triggers', () => {
  expect(createRefreshPlan([createSchedule([])], null, true)).toEqual({
    hasMinuteUpdates: false,
    nextChangeAtMs: null,
    events: [],
    isServiceEnabled: true,
  });
});

test('a clock gives minute updates and no change time', () => {
  const plan = createRefreshPlan([createSchedule(['minute'], 60_000)], null, true);
  expect(plan).toMatchObject({ hasMinuteUpdates: true, nextChangeAtMs: null });
});

test('the next change is the earliest of the widgets', () => {
  const widgets = [createSchedule(['day'], 9000), createSchedule(['interval'], 5000), createSchedule(['battery'])];
  expect(createRefreshPlan(widgets, 7000, true).nextChangeAtMs).toBe(5000);
});

test('other work that is due earlier sets the next change', () => {
  expect(createRefreshPlan([createSchedule(['day'], 9000)], 7000, true).nextChangeAtMs).toBe(7000);
});

test('each event is listed once, in an order that does not depend on the widgets', () => {
  const widgets = [createSchedule(['automation', 'battery']), createSchedule(['battery', 'day'])];
  expect(createRefreshPlan(widgets, null, true).events).toEqual(['battery', 'automation']);
});
