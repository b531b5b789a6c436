interface PurchaseText {
  readonly tone: 'info' | 'warning' | 'error';
  readonly title: string;
  readonly message: string;
}

/** Why Pro is not unlocked, and the next step. */
export const PURCHASE_TEXTS = {
  pending: {
    tone: 'info',
    title: 'Waiting for your payment',
    message: 'Pro unlocks when Google Play confirms it. Open Inlay within three days of paying, or Google refunds you.',
  },
  notOwned: {
    tone: 'info',
    title: 'No purchase found',
    message: 'Check that Google Play is signed in to the account that bought Inlay Pro.',
  },
  unreachable: {
    tone: 'warning',
    title: 'Google Play isn’t answering',
    message: 'Check your connection, and that you’re signed in to the Play Store.',
  },
  failed: {
    tone: 'error',
    title: 'The purchase didn’t go through',
    message: 'Check your payment method in Google Play, then try again.',
  },
  notStored: {
    tone: 'error',
    title: 'Your purchase is safe, but couldn’t be saved',
    message: 'Free up some space on your phone, then tap Restore purchase.',
  },
} as const satisfies Record<string, PurchaseText>;

export type PurchaseProblem = keyof typeof PURCHASE_TEXTS;
