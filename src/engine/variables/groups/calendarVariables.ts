import type { CalendarEvent, Snapshot } from '../../../types/snapshot';
import { createDateTime, type Value } from '../../expression/values';
import { addCalendarUnits } from '../../time/calendarArithmetic';
import { toEpochMs } from '../../time/zones';
import { createVariableFactory, type VariableDefinition, type VariableType } from '../variableDefinition';

const LOOKAHEAD_DAYS = 31;
const EVENT_INDEX_RANGE = { min: 1, max: 31 };

const upcomingEventsMemo = new WeakMap<Snapshot, readonly CalendarEvent[]>();

/** Android bounds an all-day event by UTC midnights, which stand for the same dates in any zone. */
function toLocalEvent(event: CalendarEvent, timeZone: string): CalendarEvent {
  return event.isAllDay
    ? { ...event, startMs: toEpochMs(event.startMs, timeZone), endMs: toEpochMs(event.endMs, timeZone) }
    : event;
}

function selectUpcomingEvents(snapshot: Snapshot): readonly CalendarEvent[] | null {
  const { calendar, nowMs, timeZone } = snapshot;
  if (calendar === null) {
    return null;
  }

  let events = upcomingEventsMemo.get(snapshot);
  if (events === undefined) {
    const limitMs = addCalendarUnits(nowMs, timeZone, LOOKAHEAD_DAYS, 'day');
    events = calendar
      .map(event => toLocalEvent(event, timeZone))
      .filter(event => event.endMs > nowMs && event.startMs < limitMs)
      .sort((left, right) => left.startMs - right.startMs || left.endMs - right.endMs);
    upcomingEventsMemo.set(snapshot, events);
  }
  return events;
}

function resolveStart({ startMs, isAllDay }: CalendarEvent, { timeZone }: Snapshot): Value {
  return createDateTime(startMs, timeZone, isAllDay);
}

const EVENT_FIELDS: readonly (readonly [string, VariableType, string, typeof resolveStart])[] = [
  ['title', 'text', 'title', event => event.title.trim() || null],
  ['start', 'dateTime', 'start', resolveStart],
  ['end', 'dateTime', 'end', ({ endMs, isAllDay }, { timeZone }) => createDateTime(endMs, timeZone, isAllDay)],
  ['isAllDay', 'boolean', 'lasts all day', event => event.isAllDay],
  ['location', 'text', 'location', event => event.location.trim() || null],
  ['color', 'color', 'colour', event => event.color],
];

// An event starts and ends on a minute boundary, which changes the list without a new reading.
const SHARED = {
  group: 'Calendar',
  source: 'calendar',
  permissions: ['calendar'],
  triggers: ['minute', 'interval'],
} as const;

const defineListVariable = createVariableFactory(SHARED, selectUpcomingEvents);
const defineNextEventVariable = createVariableFactory(SHARED, snapshot =>
  selectUpcomingEvents(snapshot)?.find(event => event.startMs > snapshot.nowMs),
);
const defineEventVariable = createVariableFactory(
  { ...SHARED, indexRanges: [EVENT_INDEX_RANGE] },
  (snapshot, { indices: [eventNumber = 1] }) => selectUpcomingEvents(snapshot)?.[eventNumber - 1],
);

function defineEvent(define: typeof defineEventVariable, path: string, label: string): VariableDefinition[] {
  return [
    ...EVENT_FIELDS.map(([field, type, fieldLabel, resolve]) =>
      define(`${path}.${field}`, type, `${label} ${fieldLabel}`, resolve),
    ),
    define(path, 'dateTime', label, resolveStart),
  ];
}

export const CALENDAR_VARIABLES: readonly VariableDefinition[] = [
  ...defineEvent(defineNextEventVariable, 'cal.next', 'Next event'),
  defineListVariable('cal.eventCount', 'number', 'Events in the next 31 days', events => events.length),
  ...defineEvent(defineEventVariable, 'cal.event#', 'Event #'),
];
