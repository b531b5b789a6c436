import { FONT_PROBLEM_TEXTS } from '../../constants/assetRejectionTexts';
import type { Font } from '../../types/assets';
import type { ScannedFontFile } from '../../types/fontDirectory';
import { formatCount } from '../../utils/formatCount';

export interface FontListItem {
  readonly key: string;
  readonly title: string;
  readonly detail: string;
  /** Null for a file that could not be used. */
  readonly fontId: string | null;
}

export interface FontSection {
  readonly title: string;
  readonly data: readonly FontListItem[];
}

function describeFont(font: Font, files: readonly ScannedFontFile[]): string {
  const file = files.find(candidate => candidate.fontId === font.id);
  if (file) return file.path.slice(file.path.lastIndexOf('/') + 1);
  switch (font.origin) {
    case 'bundled':
      return formatCount(Object.keys(font.weightPaths ?? {}).length, 'weight');
    case 'folder':
      return 'No longer in your folder';
    case 'imported':
      return 'Came with a design';
    case 'theme':
      return '';
  }
}

/** Leaves out empty sections. */
export function listFontSections(fonts: readonly Font[], files: readonly ScannedFontFile[]): FontSection[] {
  const listItems = (...origins: Font['origin'][]): FontListItem[] =>
    fonts
      .filter(font => origins.includes(font.origin))
      .map(font => ({ key: font.id, title: font.name, detail: describeFont(font, files), fontId: font.id }))
      .sort((first, second) => (first.title.toLowerCase() < second.title.toLowerCase() ? -1 : 1));
  const problemItems = files.flatMap(({ path, problem }) =>
    problem ? [{ key: path, title: path, detail: FONT_PROBLEM_TEXTS[problem], fontId: null }] : [],
  );

  return [
    { title: 'Couldn’t be used', data: problemItems },
    { title: 'Yours', data: listItems('folder', 'imported') },
    { title: 'From themes', data: listItems('theme') },
    { title: 'Built in', data: listItems('bundled') },
  ].filter(section => section.data.length > 0);
}
