import type { Clock } from '../services/Clock';
import type { FileStore } from '../services/FileStore';
import { createCollectionRepository } from './createCollectionRepository';
import { createDocumentRepository } from './createDocumentRepository';
import { createVersionedFiles } from './createVersionedFiles';
import { BATTERY_SAMPLES_DOCUMENT } from './definitions/batterySamples';
import { DRAFT_COLLECTION } from './definitions/draft';
import { ENTITLEMENT_DOCUMENT } from './definitions/entitlement';
import { FONT_COLLECTION, FONT_DIRECTORY_DOCUMENT } from './definitions/fonts';
import { HOST_RECORDS_DOCUMENT } from './definitions/hostRecords';
import { ICON_SET_COLLECTION } from './definitions/iconSets';
import { INSTANCE_COLLECTION } from './definitions/instances';
import { LOCATIONS_DOCUMENT } from './definitions/locations';
import { MAIL_ACCOUNTS_DOCUMENT } from './definitions/mailAccounts';
import { SETTINGS_DOCUMENT } from './definitions/settings';
import { TEMPLATE_COLLECTION } from './definitions/templates';
import { THEME_PACKAGE_COLLECTION } from './definitions/themePackages';
import { WEATHER_COLLECTION } from './definitions/weather';
import { WIDGET_STATUS_DOCUMENT } from './definitions/widgetStatus';

export type Repositories = ReturnType<typeof createRepositories>;

/** Reads nothing: each repository loads its files on first use. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `Repositories` derives from it.
export function createRepositories(fileStore: FileStore, clock: Clock) {
  const files = createVersionedFiles(fileStore, clock);
  const { listFaults, archiveDamagedFiles, subscribeToFaults } = files;

  return {
    faults: { listFaults, archiveDamagedFiles, subscribeToFaults },
    batterySamples: createDocumentRepository(files, BATTERY_SAMPLES_DOCUMENT),
    drafts: createCollectionRepository(files, DRAFT_COLLECTION),
    entitlement: createDocumentRepository(files, ENTITLEMENT_DOCUMENT),
    fontDirectory: createDocumentRepository(files, FONT_DIRECTORY_DOCUMENT),
    fonts: createCollectionRepository(files, FONT_COLLECTION),
    hostRecords: createDocumentRepository(files, HOST_RECORDS_DOCUMENT),
    iconSets: createCollectionRepository(files, ICON_SET_COLLECTION),
    instances: createCollectionRepository(files, INSTANCE_COLLECTION),
    locations: createDocumentRepository(files, LOCATIONS_DOCUMENT),
    mailAccounts: createDocumentRepository(files, MAIL_ACCOUNTS_DOCUMENT),
    settings: createDocumentRepository(files, SETTINGS_DOCUMENT),
    templates: createCollectionRepository(files, TEMPLATE_COLLECTION),
    themePackages: createCollectionRepository(files, THEME_PACKAGE_COLLECTION),
    weather: createCollectionRepository(files, WEATHER_COLLECTION),
    widgetStatus: createDocumentRepository(files, WIDGET_STATUS_DOCUMENT),
  };
}
