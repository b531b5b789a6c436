export type BitmapRejection =
  | { readonly type: 'rejected'; readonly reason: 'unsupportedFormat' | 'corrupt' | 'fileTooLarge' }
  | { readonly type: 'rejected'; readonly reason: 'tooManyPixels'; readonly longSidePx: number };
