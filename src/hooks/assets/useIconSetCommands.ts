import { collectAssetNames } from '../../engine/assets/assetReferences';
import {
  deleteIconSet,
  duplicateIconSet,
  renameIconSet,
  setIconEntry,
  setIconSetFont,
} from '../../tasks/assets/iconSetEdits';
import type { IconSet } from '../../types/assets';
import { formatCount } from '../../utils/formatCount';
import { useAppNavigation } from '../useAppNavigation';
import { useExclusiveCommand } from '../useExclusiveCommand';
import { useReportFailure } from '../useReportFailure';
import { useRuntime } from '../useRuntime';
import { useStoredData } from '../useStoredData';
import { useToast } from '../useToast';

export interface IconSetCommands {
  /** Returns null if no template uses the set. */
  describeUsage(): string | null;
  /** Replaces the current screen with the copy's. */
  duplicateSet(): void;
  renameSet(name: string): void;
  setFont(fontId: string): void;
  setGlyph(iconKey: string, glyph: string): void;
  /** Leaves the current screen. */
  deleteSet(): void;
}

export function useIconSetCommands(iconSet: IconSet): IconSetCommands {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const templates = useStoredData('templates');
  const showToast = useToast();
  const reportFailure = useReportFailure();
  const { runExclusively } = useExclusiveCommand();

  // Both navigation commands act on the top screen, which is another one if the user has gone back meanwhile.
  function openCopy(copy: IconSet): void {
    if (!navigation.isFocused()) return;
    navigation.replace('IconSetEditor', { iconSetId: copy.id });
    showToast('This copy is yours. Tap an icon to change it.');
  }

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    describeUsage() {
      const usageCount = templates.filter(template => collectAssetNames(template, 'iconSet').has(iconSet.id)).length;
      return usageCount > 0 ? `Used by ${formatCount(usageCount, 'design')}` : null;
    },
    duplicateSet: () => runExclusively(() => duplicateIconSet(runtime, iconSet).then(openCopy, reportFailure)),
    renameSet: name => void renameIconSet(runtime, iconSet.id, name).catch(reportFailure),
    setFont: fontId => void setIconSetFont(runtime, iconSet.id, fontId).catch(reportFailure),
    setGlyph: (iconKey, glyph) => void setIconEntry(runtime, iconSet.id, iconKey, glyph).catch(reportFailure),
    deleteSet: () => runExclusively(() => deleteIconSet(runtime, iconSet.id).then(closeScreen, reportFailure)),
  };
}
