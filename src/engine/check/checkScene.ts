import type { Template } from '../../types/template';
import type { MissingAsset, Scene } from '../layout/scene';
import type { SceneFinding } from './finding';
import { findLowContrast, type ReadBackdrops } from './findLowContrast';
import { findOutsideLayers } from './findOutsideLayers';
import { listTextCommands } from './textCommands';

const MAX_QUOTED_LENGTH = 40;

const MISSING_ASSET_MESSAGES: Readonly<Record<MissingAsset['type'], string>> = {
  font: 'Its font is missing, so the phone’s own is used.',
  bitmap: 'Its picture is missing.',
  iconSet: 'Its icon set is missing, so the standard one is used.',
  icon: 'Its icon set has no icon for this value.',
};

function findErrors({ diagnostics, missingAssets }: Scene): SceneFinding[] {
  const errors = [
    ...diagnostics.map(({ layerId, error }) => ({ layerId, message: error.message })),
    ...missingAssets.map(({ layerId, type }) => ({ layerId, message: MISSING_ASSET_MESSAGES[type] })),
  ];
  return errors.map(error => ({ type: 'error', ...error }));
}

function quoteText(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${characters.length > MAX_QUOTED_LENGTH ? '…' : ''}”`;
}

function findClippedTexts({ boxes }: Scene): SceneFinding[] {
  return boxes
    .filter(box => box.isTextClipped)
    .map(({ layerId, summary }) => ({ type: 'clippedText', layerId, message: `${quoteText(summary)} is cut off.` }));
}

/** Lists a fault once for each repetition of a series that has it. */
export function checkScene(template: Template, scene: Scene, readBackdrops: ReadBackdrops): SceneFinding[] {
  const texts = listTextCommands(template, scene);
  // A layer with an error draws `ERR`, whose position and colour are not the template's.
  const failedLayerIds = new Set(scene.diagnostics.map(diagnostic => diagnostic.layerId));
  const layoutFindings = [
    ...findClippedTexts(scene),
    ...findOutsideLayers(scene, texts),
    ...findLowContrast(texts, readBackdrops),
  ];
  return [...findErrors(scene), ...layoutFindings.filter(finding => !failedLayerIds.has(finding.layerId))];
}
