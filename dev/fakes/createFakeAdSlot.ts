import { createElement, type ReactElement } from 'react';
import type { AdSlot } from '../../src/services/AdSlot';
import { createObservableState, type ObservableState } from './observableState';

const BANNER_STYLE = { width: 320, font: '13px/50px sans-serif', textAlign: 'center', background: 'silver' };

export interface FakeAdSlotState {
  /** Read when a screen with a banner gains focus. */
  readonly hasBanner: boolean;
  readonly isPrivacyOptionsRequired: boolean;
  readonly privacyFormCount: number;
}

export interface FakeAdSlot extends AdSlot {
  readonly state: ObservableState<FakeAdSlotState>;
}

function TestBanner(): ReactElement {
  return createElement('div', { 'aria-label': 'Test ad', style: BANNER_STYLE }, 'Test ad');
}

/** Empty by default. */
export function createFakeAdSlot(): FakeAdSlot {
  const state = createObservableState<FakeAdSlotState>({
    hasBanner: false,
    isPrivacyOptionsRequired: false,
    privacyFormCount: 0,
  });

  return {
    state,
    loadBanner: async () => (state.get().hasBanner ? TestBanner : null),
    isPrivacyOptionsRequired: async () => state.get().isPrivacyOptionsRequired,
    showPrivacyOptions: async () => state.update({ privacyFormCount: state.get().privacyFormCount + 1 }),
  };
}
