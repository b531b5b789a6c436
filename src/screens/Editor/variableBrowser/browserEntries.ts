import { DATE_PATTERN_EXAMPLES, NUMBER_FORMAT_EXAMPLES } from '../../../engine/expression/editor/formatExamples';
import type { SnippetKind } from '../../../engine/expression/editor/insertSnippet';
import type { FunctionDeclaration } from '../../../engine/expression/functions/functionDeclaration';
import { listDeclarations, type Scope } from '../../../engine/expression/scope';
import { toCalendarDate } from '../../../engine/time/calendarDates';
import { getEpochDay } from '../../../engine/time/zones';
import type { PathArguments, VariableDefinition } from '../../../engine/variables/variableDefinition';
import { formatLabel, formatPath } from '../../../engine/variables/variablePaths';
import type { MailAccount } from '../../../types/mail';
import type { Snapshot } from '../../../types/snapshot';

export interface BrowserEntry {
  readonly label: string;
  /** What a tap inserts. */
  readonly text: string;
  readonly kind: SnippetKind;
  /** The bare reference, if `text` wraps it in a format. A number or condition field takes this instead. */
  readonly unformattedText?: string;
  /** A detail is left out of the unfiltered list, which would otherwise be several hundred rows long. */
  readonly isDetail?: boolean;
}

const DATE_PATTERN = 'ddd D MMM';
const LISTED_EVENT_COUNT = 3;

function createReferenceEntry(label: string, content: string): BrowserEntry {
  return { label, text: `{${content}}`, kind: 'reference' };
}

/** Dates and byte counts are inserted with a format, because their plain forms are `00:00` and a run of digits. */
function createVariableEntry(definition: VariableDefinition, pathArguments: Partial<PathArguments>): BrowserEntry {
  const label = formatLabel(definition, pathArguments.indices ?? []);
  const path = formatPath(definition, pathArguments);
  const entry = createReferenceEntry(label, path);
  switch (definition.type) {
    case 'bytes':
      return { label, text: `formatBytes(${entry.text})`, kind: 'function', unformattedText: entry.text };
    case 'date':
      return { ...createReferenceEntry(label, `${path}:${DATE_PATTERN}`), unformattedText: entry.text };
    default:
      return entry;
  }
}

function isDetailedTraffic({ path, type }: VariableDefinition): boolean {
  return type === 'bytes' && !/\.(today|month)$/.test(path);
}

/** Forecast days and calendar events are listed index by index, after the variables that have none. */
export function listVariableEntries(
  definitions: readonly VariableDefinition[],
  locationReference = '',
): BrowserEntry[] {
  const plainEntries = definitions
    .filter(({ path }) => !/[#*]/.test(path))
    .map(definition => ({
      ...createVariableEntry(definition, { locationReference }),
      isDetail: definition.group === 'Traffic' && isDetailedTraffic(definition),
    }));

  const indexedDefinitions = definitions.filter(({ path, source }) => path.includes('#') && source !== 'mail');
  const { min = 0, max = -1 } = indexedDefinitions[0]?.indexRanges?.[0] ?? {};
  const isCalendar = indexedDefinitions[0]?.group === 'Calendar';
  const indices = Array.from({ length: isCalendar ? LISTED_EVENT_COUNT : max - min + 1 }, (_, offset) => min + offset);
  const indexedEntries = indices.flatMap(index =>
    indexedDefinitions.map(definition => ({
      ...createVariableEntry(definition, { locationReference, indices: [index] }),
      isDetail: isCalendar || index > 1,
    })),
  );
  return [...plainEntries, ...indexedEntries];
}

export function listDatePatternEntries(): BrowserEntry[] {
  return DATE_PATTERN_EXAMPLES.map(({ format, label }) => createReferenceEntry(label, `time.now:${format}`));
}

export function listNumberFormatEntries(): BrowserEntry[] {
  return NUMBER_FORMAT_EXAMPLES.map(({ format, label }) => createReferenceEntry(label, `time.hour:${format}`));
}

export function listCountdownEntries({ nowMs, timeZone }: Snapshot): BrowserEntry[] {
  const { year } = toCalendarDate(getEpochDay(nowMs, timeZone));
  return [
    createReferenceEntry('Days until a date', `until:${year + 1}-01-01`),
    createReferenceEntry('Time until a set time', `until:${year}-12-31T23:59`),
    createReferenceEntry('Days until a yearly date', 'until:12-25'),
    createReferenceEntry('Days until, as a number', 'until:12-25:days'),
    createReferenceEntry('Hours until, as a number', 'until:12-25:hours'),
    createReferenceEntry('Days since a date', `since:${year}-01-01`),
    createReferenceEntry('Time to next event', 'until:cal.next'),
    createReferenceEntry('Time to next alarm', 'until:sys.nextAlarm'),
  ];
}

export function listAutomationEntries({ automation }: Snapshot): BrowserEntry[] {
  return [...(automation?.keys() ?? [])].sort().map(name => createReferenceEntry(name, `auto.${name}`));
}

export function listDeclarationEntries(scope: Scope): BrowserEntry[] {
  return listDeclarations(scope).map(declaration =>
    createReferenceEntry(
      declaration.kind === 'index' ? 'Position in the series' : declaration.variable.label || declaration.variable.name,
      declaration.path,
    ),
  );
}

export function createFunctionEntry({ description, example }: FunctionDeclaration): BrowserEntry {
  return { label: description, text: example, kind: 'function' };
}

export function listMailEntries(accounts: readonly MailAccount[]): BrowserEntry[] {
  return accounts.flatMap(account => {
    const path = `notif.mail.${account.id}`;
    if (account.type === 'app') {
      return [createReferenceEntry(`Unread in ${account.name}`, path)];
    }
    const labelEntries = account.labels
      .filter(label => label.isSelected)
      .map(label => createReferenceEntry(`${label.name} in ${account.address}`, `${path}.${label.id}`));
    return [createReferenceEntry(`Unread in ${account.address}`, path), ...labelEntries];
  });
}
