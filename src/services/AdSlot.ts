import type { ComponentType } from 'react';

/** The free tier's banner. No ad library is loaded before the first call. */
export interface AdSlot {
  /**
   * Asks for consent where the law requires it, then initialises the ad network. Resolves to null if no ad may be
   * requested, and never rejects. The component has no height until an ad has loaded.
   */
  loadBanner(): Promise<ComponentType | null>;
  /** Whether the user must be offered a way to change their consent. Never rejects. */
  isPrivacyOptionsRequired(): Promise<boolean>;
  showPrivacyOptions(): Promise<void>;
}
