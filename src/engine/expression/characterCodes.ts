// UTF-16 code units. On Hermes, comparing two numbers takes a fraction of the time of comparing two strings.

export const SPACE = 0x20;
export const EXCLAMATION_MARK = 0x21;
export const DOLLAR_SIGN = 0x24;
export const OPENING_PARENTHESIS = 0x28;
export const CLOSING_PARENTHESIS = 0x29;
export const COMMA = 0x2c;
export const HYPHEN = 0x2d;
export const DOT = 0x2e;
export const DIGIT_0 = 0x30;
export const DIGIT_9 = 0x39;
export const COLON = 0x3a;
export const QUESTION_MARK = 0x3f;
export const UPPER_A = 0x41;
export const UPPER_Z = 0x5a;
export const CARET = 0x5e;
export const UNDERSCORE = 0x5f;
export const LOWER_A = 0x61;
export const LOWER_Z = 0x7a;
export const OPENING_BRACE = 0x7b;
export const TILDE = 0x7e;
export const MINUS_SIGN = 0x2212;
