import { createElement, type ComponentType, type ReactElement } from 'react';
import type { AdSlot } from '../../services/AdSlot';

type MobileAdsLibrary = typeof import('react-native-google-mobile-ads');

/** Loaded on first use, so that a widget refresh and a paid user do not load it. */
function loadMobileAds(): MobileAdsLibrary {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('react-native-google-mobile-ads');
}

/** Rejects if no ad may be requested. */
async function initializeAds(adUnitId: string): Promise<ComponentType> {
  const { AdsConsent, BannerAd, BannerAdSize, MobileAds } = loadMobileAds();
  // If the update fails, the consent of an earlier launch still applies.
  const { canRequestAds, status } = await AdsConsent.gatherConsent().catch(() => AdsConsent.getConsentInfo());
  if (!canRequestAds) throw new Error(`canRequestAds is false for consent status ${status}`);
  await MobileAds().initialize();

  return function Banner(): ReactElement {
    return createElement(BannerAd, { unitId: adUnitId, size: BannerAdSize.BANNER });
  };
}

async function isPrivacyOptionsRequired(): Promise<boolean> {
  const { AdsConsent, AdsConsentPrivacyOptionsRequirementStatus } = loadMobileAds();
  // The status is unknown until it has been updated in this process. An update shows no form.
  const consentInfo = await AdsConsent.requestInfoUpdate().catch(() => AdsConsent.getConsentInfo());
  return consentInfo.privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED;
}

export function createAdSlot(adUnitId: string): AdSlot {
  let initialization: Promise<ComponentType | null> | null = null;

  return {
    loadBanner() {
      initialization ??= initializeAds(adUnitId).catch(() => {
        initialization = null;
        return null;
      });
      return initialization;
    },
    isPrivacyOptionsRequired: () => isPrivacyOptionsRequired().catch(() => false),
    async showPrivacyOptions() {
      const { canRequestAds } = await loadMobileAds().AdsConsent.showPrivacyOptionsForm();
      if (!canRequestAds) initialization = null;
    },
  };
}
