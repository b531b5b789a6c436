import { AdsConsent, MobileAds } from 'react-native-google-mobile-ads';
import { createAdSlot } from './createAdSlot';

jest.mock('react-native-google-mobile-ads', () => ({
  AdsConsent: {
    gatherConsent: jest.fn(),
    getConsentInfo: jest.fn(),
    requestInfoUpdate: jest.fn(),
    showPrivacyOptionsForm: jest.fn(),
  },
  AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
  BannerAd: 'BannerAd',
  BannerAdSize: { BANNER: 'BANNER' },
  MobileAds: jest.fn(),
}));

const consent = jest.mocked(AdsConsent);
const initialize = jest.fn();
let adSlot;

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(MobileAds).mockReturnValue({ initialize });
  consent.gatherConsent.mockResolvedValue({ canRequestAds: true });
  adSlot = createAdSlot('unit-1');
});

test('the banner requests the configured ad unit', async () => {
  const Banner = await adSlot.loadBanner();
  expect(Banner().props).toEqual({ unitId: 'unit-1', size: 'BANNER' });
});

test('ads are not initialised without consent', async () => {
  consent.gatherConsent.mockResolvedValue({ canRequestAds: false });
  expect(await adSlot.loadBanner()).toBeNull();
  expect(initialize).not.toHaveBeenCalled();
});

test('concurrent banners share one consent form and one initialisation', async () => {
  await Promise.all([adSlot.loadBanner(), adSlot.loadBanner()]);
  expect(consent.gatherConsent).toHaveBeenCalledTimes(1);
  expect(initialize).toHaveBeenCalledTimes(1);
});

test('earlier consent applies if the update fails', async () => {
  consent.gatherConsent.mockRejectedValue(new Error('offline'));
  consent.getConsentInfo.mockResolvedValue({ canRequestAds: true });
  expect(await adSlot.loadBanner()).not.toBeNull();
});

test('a failed initialisation is retried for the next banner', async () => {
  initialize.mockRejectedValueOnce(new Error('internal'));
  expect(await adSlot.loadBanner()).toBeNull();
  expect(await adSlot.loadBanner()).not.toBeNull();
});

test.each([
  ['REQUIRED', true],
  ['NOT_REQUIRED', false],
])('privacy options status %s gives %s, without initialising ads', async (status, expected) => {
  consent.requestInfoUpdate.mockResolvedValue({ privacyOptionsRequirementStatus: status });
  expect(await adSlot.isPrivacyOptionsRequired()).toBe(expected);
  expect(initialize).not.toHaveBeenCalled();
});

test('withdrawing consent empties the slot', async () => {
  await adSlot.loadBanner();
  consent.showPrivacyOptionsForm.mockResolvedValue({ canRequestAds: false });
  consent.gatherConsent.mockResolvedValue({ canRequestAds: false });
  await adSlot.showPrivacyOptions();
  expect(await adSlot.loadBanner()).toBeNull();
});
