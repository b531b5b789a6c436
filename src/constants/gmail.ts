export const GMAIL_PACKAGE_NAME = 'com.google.android.gm';

/** Canonical names of the inbox, most specific first: the Primary tab, the priority inbox, the plain inbox. */
export const GMAIL_INBOX_KEYS = ['^sq_ig_i_personal', '^iim', '^i'];
