import { DEFAULT_TEMPLATE_NAME } from '../../constants/defaultTemplateName';
import type { Draft, EditorTarget } from '../../types/draft';
import type { Template } from '../../types/template';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { runWithAssetLock } from '../assets/assetLock';
import { downscaleBitmaps, readDisplayTarget } from '../assets/downscaleBitmaps';
import type { Runtime } from '../runtime';
import { storeAssignment } from '../widgets/storeAssignment';
import { createUserTemplateName } from './createUserTemplateName';
import { readTemplate } from './readTemplate';

/** What happens to a user template that other widgets show: `copy` leaves them as they are. */
export type SaveScope = 'copy' | 'allWidgets';

export interface SaveRequest {
  readonly target: EditorTarget;
  readonly draft: Draft;
  /** The id of the copy, if one is made. Pass the same id after a failure, so that a retry makes no second copy. */
  readonly copyId: string;
  /** Pixels per dp, to which bitmaps are downscaled. */
  readonly screenDensity: number;
  readonly scope?: SaveScope;
}

export type SaveResult =
  | { readonly type: 'saved'; readonly template: Template }
  /** Nothing was written. Repeat the request with a `scope`. */
  | { readonly type: 'scopeRequired'; readonly otherWidgetCount: number };

/** Ignores the fields that saving assigns. */
function hasSameContent(original: Template, edited: Template): boolean {
  const { id, source, themeId, updatedAt } = original;
  return isDeepEqual(original, { ...edited, id, source, themeId, updatedAt });
}

async function createUserCopy({ repositories }: Runtime, template: Template, id: string): Promise<Template> {
  return { ...template, id, name: await createUserTemplateName(repositories, id, template.name) };
}

async function writeTemplate(runtime: Runtime, request: SaveRequest): Promise<SaveResult> {
  const { target, draft, copyId, scope, screenDensity } = request;
  const { repositories, services } = runtime;
  const original = target.templateId === null ? null : await readTemplate(repositories, target.templateId);
  if (original && hasSameContent(original, draft.template)) {
    return { type: 'saved', template: original };
  }

  const isOverwritable = original?.source === 'user';
  if (isOverwritable && !scope) {
    const instances = await repositories.instances.readAll();
    const otherInstances = instances.filter(
      ({ templateId, hostId }) => templateId === original.id && hostId !== target.hostId,
    );
    if (otherInstances.length > 0) return { type: 'scopeRequired', otherWidgetCount: otherInstances.length };
  }

  const displayTarget = await readDisplayTarget(runtime, target, screenDensity);
  const editedTemplate: Template = {
    ...(await downscaleBitmaps(runtime, draft.template, displayTarget)),
    name: draft.template.name.trim() || DEFAULT_TEMPLATE_NAME,
    source: 'user',
    themeId: null,
    updatedAt: new Date(services.clock.getNowMs()).toISOString(),
  };
  const template =
    isOverwritable && scope !== 'copy'
      ? { ...editedTemplate, id: original.id }
      : await createUserCopy(runtime, editedTemplate, copyId);
  await repositories.templates.write(template);
  return { type: 'saved', template };
}

/**
 * Writes the template, assigns it to the target's widget and refreshes the widgets. A changed sample or theme
 * template becomes a user copy. Rejects if a write fails.
 */
export async function saveDraft(runtime: Runtime, request: SaveRequest): Promise<SaveResult> {
  const result = await runWithAssetLock(runtime, () => writeTemplate(runtime, request));
  if (result.type !== 'saved') return result;
  const { hostId } = request.target;
  const { tapAction, locked } = request.draft;
  if (hostId !== null) await storeAssignment(runtime, hostId, result.template.id, { tapAction, locked });
  await runtime.widgetRefresher.refreshAfterChange();
  return result;
}
