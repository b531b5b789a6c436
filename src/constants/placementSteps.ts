export const PLACEMENT_STEPS = [
  'Touch and hold an empty spot on your home screen.',
  'Tap Widgets, then drag Inlay into place.',
  'Pick a design and change anything you like.',
] as const;
