import { FUNCTIONS } from '../../../engine/expression/functions/functionCatalog';
import type { Scope } from '../../../engine/expression/scope';
import { formatElapsedTime } from '../../../engine/time/formatElapsedTime';
import { VARIABLES } from '../../../engine/variables/catalog';
import { createDependencies } from '../../../engine/variables/dependencies';
import { applyExampleData } from '../../../engine/variables/exampleData';
import { CURRENT_LOCATION_REFERENCE, FIRST_LOCATION_REFERENCE } from '../../../engine/variables/locationReferences';
import type { VariableDefinition, VariableGroup } from '../../../engine/variables/variableDefinition';
import { findWeatherCache, isWeatherExpired } from '../../../engine/variables/weatherAge';
import type { Location } from '../../../types/location';
import type { MailAccount } from '../../../types/mail';
import type { PermissionId } from '../../../types/permission';
import type { Snapshot } from '../../../types/snapshot';
import { createQueryMatcher } from '../../../utils/createQueryMatcher';
import {
  createFunctionEntry,
  listAutomationEntries,
  listCountdownEntries,
  listDatePatternEntries,
  listDeclarationEntries,
  listMailEntries,
  listNumberFormatEntries,
  listVariableEntries,
  type BrowserEntry,
} from './browserEntries';

export type BrowserGroup = Exclude<VariableGroup, 'Template'> | 'This design' | 'Date calc' | 'Formats' | 'Functions';

/** Says how to get values for a section, and leads to the screen for it. */
export interface SectionFooter {
  readonly message: string;
  readonly buttonLabel: string;
  readonly route: 'Locations' | 'AutomationSettings';
}

export interface BrowserSection {
  readonly group: BrowserGroup;
  readonly title: string;
  readonly key: string;
  readonly data: readonly BrowserEntry[];
  readonly permissions?: ReadonlySet<PermissionId>;
  /** Shown beside the title. */
  readonly note?: string;
  /** Shown below the rows. */
  readonly footer?: SectionFooter;
}

const EXAMPLE_NOTE = 'Example values';
const NO_LOCATION_FOOTER: SectionFooter = {
  message: 'These are examples until you save a place.',
  buttonLabel: 'Add a place',
  route: 'Locations',
};
const AUTOMATION_FOOTER: SectionFooter = {
  message: 'Values sent by an automation app appear here.',
  buttonLabel: 'Set up automation',
  route: 'AutomationSettings',
};

/** The browser shows example values only for places and forecasts; a denied source shows `--` beside its chip. */
export function addExampleLocationData(snapshot: Snapshot): Snapshot {
  const references = [FIRST_LOCATION_REFERENCE, ...snapshot.locations.map(location => location.id)];
  const dependencies = createDependencies({
    sources: ['weather'],
    locationReferences: references,
    weatherLocationReferences: references,
  });
  return applyExampleData(snapshot, dependencies).snapshot;
}

function createSection(group: BrowserGroup, data: readonly BrowserEntry[], title: string = group): BrowserSection {
  return { group, title, key: title, data };
}

function listDefinitions(group: VariableGroup): VariableDefinition[] {
  return VARIABLES.filter(definition => definition.group === group);
}

function createCatalogSection(group: BrowserGroup & VariableGroup, extraEntries: BrowserEntry[] = []): BrowserSection {
  const definitions = listDefinitions(group);
  const permissions = new Set(definitions.flatMap(definition => definition.permissions ?? []));
  return {
    ...createSection(group, [...listVariableEntries(definitions), ...extraEntries]),
    permissions: permissions.size > 0 ? permissions : undefined,
  };
}

function describeWeatherAge(snapshot: Snapshot, location: Location): string {
  const cache = findWeatherCache(snapshot, location.id);
  return cache === null || isWeatherExpired(cache, snapshot.nowMs)
    ? EXAMPLE_NOTE
    : `Updated ${formatElapsedTime(snapshot.nowMs - Date.parse(cache.fetchedAt))}`;
}

/** One section for each saved location. Variables that take no location are listed with the first. */
function listLocationSections(group: BrowserGroup & VariableGroup, snapshot: Snapshot): BrowserSection[] {
  const definitions = listDefinitions(group);
  if (snapshot.locations.length === 0) {
    const section = createSection(group, listVariableEntries(definitions));
    return [{ ...section, note: EXAMPLE_NOTE, footer: NO_LOCATION_FOOTER }];
  }

  return snapshot.locations.map((location, index) => ({
    group,
    title: `${group} · ${location.name}`,
    key: `${group} ${location.id}`,
    data: listVariableEntries(
      definitions.filter(definition => index === 0 || definition.hasLocation),
      location.isCurrent ? CURRENT_LOCATION_REFERENCE : location.id,
    ),
    note: group === 'Weather' ? describeWeatherAge(snapshot, location) : undefined,
  }));
}

function listFunctionSections(): BrowserSection[] {
  return [...new Set(FUNCTIONS.map(declaration => declaration.group))].map(group =>
    createSection(
      'Functions',
      FUNCTIONS.filter(declaration => declaration.group === group).map(createFunctionEntry),
      `${group} functions`,
    ),
  );
}

/** `snapshot` holds no example values. */
export function listBrowserSections(
  snapshot: Snapshot,
  scope: Scope,
  mailAccounts: readonly MailAccount[],
): BrowserSection[] {
  return [
    createCatalogSection('Time'),
    createSection('Formats', listDatePatternEntries(), 'Date formats'),
    createSection('Formats', listNumberFormatEntries(), 'Number formats'),
    createSection('Date calc', listCountdownEntries(snapshot)),
    createCatalogSection('Battery'),
    ...listLocationSections('Weather', snapshot),
    ...listLocationSections('World clock', snapshot),
    createCatalogSection('Calendar'),
    createCatalogSection('System'),
    createCatalogSection('Network'),
    createCatalogSection('Traffic'),
    createCatalogSection('Notifications', listMailEntries(mailAccounts)),
    ...listLocationSections('Sun and moon', snapshot),
    {
      ...createCatalogSection('Automation', listAutomationEntries(snapshot)),
      footer: snapshot.automation?.size ? undefined : AUTOMATION_FOOTER,
    },
    createCatalogSection('Colours'),
    createSection('This design', [
      ...listDeclarationEntries(scope),
      ...listVariableEntries(listDefinitions('Template')),
    ]),
    ...listFunctionSections(),
  ];
}

/** An entry matches if each word of `query` is in its label, its text or its section's title. */
export function filterSections(
  sections: readonly BrowserSection[],
  group: BrowserGroup | null,
  query: string,
): BrowserSection[] {
  const groupSections = sections.filter(section => group === null || section.group === group);
  const matchesQuery = createQueryMatcher(query);
  if (query.trim() === '') {
    return groupSections.map(section => ({
      ...section,
      data: section.data.filter(entry => group !== null || !entry.isDetail),
    }));
  }

  return groupSections
    .map(section => ({
      ...section,
      data: section.data.filter(({ label, text }) => matchesQuery(`${label} ${text} ${section.title}`)),
    }))
    .filter(section => section.data.length > 0);
}
