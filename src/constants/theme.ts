import type { TextStyle } from 'react-native';

export const COLORS = {
  background: '#000000',
  sheet: '#0D0D0D',
  card: '#141414',
  control: '#1A1A1A',
  iconTile: '#222222',
  raised: '#2A2A2A',
  track: '#3A3A3A',
  /** Light, so that a toast is not mistaken for a control of the screen below it. */
  toast: '#ECECEC',
  scrim: 'rgba(0, 0, 0, 0.6)',
  toolbar: '#0A0A0A',
  toolbarBorder: 'rgba(255, 255, 255, 0.14)',
  /** Controls that float over a backdrop. */
  overlay: 'rgba(0, 0, 0, 0.72)',
  pressed: 'rgba(255, 255, 255, 0.07)',
  transparent: 'transparent',

  divider: '#222222',
  border: '#2A2A2A',
  controlBoundary: '#707070',

  textPrimary: '#FFFFFF',
  textSecondary: '#AAAAAA',
  textHint: '#949494',
  textDisabled: '#666666',
  textOnAccent: '#000000',
  textOnToast: '#111111',
  accentOnToast: '#0B6B35',

  accentFill: '#27AE60',
  accent: '#2ED373',
  /** Background of a selected row. */
  accentTint: '#12241A',

  /** Fails the contrast minimum on `raised`. */
  error: '#FF453A',
  warning: '#E67E22',
  /** For outlines only: it fails the contrast minimum as text. */
  paid: '#8E44AD',
  liveValue: '#8AB4D4',

  syntaxReference: '#2ED373',
  syntaxPattern: '#FFD27A',
  syntaxFunction: '#8AB4D4',
  syntaxOperator: '#D9A7F5',
} as const;

export const RADII = { chip: 8, control: 12, tile: 14, card: 16, dialog: 20, sheet: 24, toolbar: 26 } as const;

export const SPACING = { gutter: 20, cardPadding: 14, gap: 10, smallGap: 8, section: 20 } as const;

export const SIZES = { touchTarget: 48, row: 60, toolbar: 68, toolbarMargin: 20 } as const;

// Android resolves a font family by its file name in the `fonts` asset directory.
export const FONT_FAMILIES = { heading: 'Outfit-SemiBold', code: 'JetBrainsMono-Regular' } as const;

export const TEXT_STYLES = {
  heading: { fontFamily: FONT_FAMILIES.heading, fontSize: 32, lineHeight: 39 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  section: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 12, lineHeight: 16 },
  overline: { fontSize: 12, lineHeight: 16, fontWeight: '500', letterSpacing: 0.6, textTransform: 'uppercase' },
  code: { fontFamily: FONT_FAMILIES.code, fontSize: 14, lineHeight: 21 },
  smallCode: { fontFamily: FONT_FAMILIES.code, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

/** For text that shares a single line with other controls. All other text follows the system's font size fully. */
export const MAX_FONT_SCALES = { toolbar: 1.1, singleLine: 1.4 } as const;

/** Reanimated skips each of these when the system asks for reduced motion. */
export const SPRINGS = {
  press: { mass: 1, stiffness: 447, damping: 16 },
  sheet: { mass: 1, stiffness: 447, damping: 25, overshootClamping: true },
  toggle: { mass: 1, stiffness: 520, damping: 19 },
} as const;

export const PRESSED_SCALE = 0.95;
export const DISABLED_OPACITY = 0.45;
