export const CLEAR_COLOR = '#00000000';

/** The swatches of a colour control, as `#AARRGGBB`, with the names that TalkBack reads. */
export const PRESET_COLOR_NAMES: Readonly<Record<string, string>> = {
  '#FFFFFFFF': 'White',
  '#FF2ED373': 'Green',
  '#FF4DA3FF': 'Blue',
  '#FFB18CFF': 'Purple',
  '#FFFF5D5D': 'Red',
  '#FFFFD23F': 'Yellow',
  '#FF000000': 'Black',
  '#FFFF9F43': 'Orange',
  '#FFFF7EB6': 'Pink',
  '#FF2DD4CF': 'Teal',
  '#FFF4EDE0': 'Cream',
  '#FF9AA0A6': 'Grey',
  '#FF14213D': 'Navy',
  '#99000000': 'Smoked glass',
  [CLEAR_COLOR]: 'Clear',
};
