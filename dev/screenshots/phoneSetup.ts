import type { Page } from '@playwright/test';
import { placeWidget } from '../../test/flows/support/preview';
import type { DeviceState } from '../fakes/deviceState';
import type { FakeBillingState } from '../fakes/createFakeBilling';
import type { AppDriver } from './scenario';

export const LONG_NAME = 'Kitchen wall clock with tomorrow’s weather and the school holidays';

export const OFFLINE_NETWORK: DeviceState['network'] = {
  type: 'Offline',
  ssid: null,
  operator: null,
  mobileSignalLevel: null,
  wifiSignalLevel: null,
};

export function updateDevice(page: Page, changes: Partial<DeviceState>): Promise<void> {
  return page.evaluate(deviceChanges => window.preview.device.update(deviceChanges), changes);
}

export function updateBilling(page: Page, changes: Partial<FakeBillingState>): Promise<void> {
  return page.evaluate(billingChanges => window.preview.services.billing.state.update(billingChanges), changes);
}

/** The next document picker returns this file. */
export function queueFile(page: Page, name: string, bytes: Uint8Array): Promise<void> {
  return page.evaluate(file => window.preview.services.documentPicker.queueFile(file), { name, bytes });
}

/** Places a widget with an unchanged sample, and returns to the Widget list. */
export async function placeSample(page: Page, app: AppDriver, sampleName: string): Promise<void> {
  await placeWidget(page, sampleName);
  await page.getByRole('tab', { name: 'Layers' }).waitFor();
  await app.tap('Back');
}

/** Starts and ends on the Widget list. */
export async function addCity(app: AppDriver, cityName: string, country: RegExp): Promise<void> {
  await app.tap('Places');
  await app.tap('Add a place');
  await app.fill('City or coordinates', cityName);
  await app.tap(country);
  await app.tap('Back');
}
