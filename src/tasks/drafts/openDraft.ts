import { createBlankTemplate } from '../../engine/template/createBlankTemplate';
import type { Draft, EditorTarget } from '../../types/draft';
import type { WidgetSize } from '../../types/geometry';
import type { Template } from '../../types/template';
import { createId } from '../../utils/createId';
import { convertCellsToDp } from '../../utils/gridSize';
import type { Runtime } from '../runtime';
import { readTemplate } from '../templates/readTemplate';
import { getDraftId } from './storedDrafts';

const DEFAULT_BLANK_SIZE: WidgetSize = { widthDp: convertCellsToDp(4), heightDp: convertCellsToDp(2) };

export interface OpenedDraft {
  /** The requested target, without its `hostId` if that widget has been removed. */
  readonly target: EditorTarget;
  /** Equals what is stored. */
  readonly draft: Draft;
  /** Unsaved changes that an earlier session left for this target. */
  readonly recoveredDraft: Draft | null;
  /** Null without a widget, and while the launcher has reported no size. */
  readonly widgetSize: WidgetSize | null;
}

function createBlankForWidget(runtime: Runtime, widgetSize: WidgetSize | null): Template {
  const { widthDp, heightDp } = widgetSize ?? DEFAULT_BLANK_SIZE;
  const size = { widthDp: Math.round(widthDp), heightDp: Math.round(heightDp) };
  return createBlankTemplate(createId(), size, runtime.services.clock.getNowMs());
}

/** Transfers the stored draft of a removed widget to its template. Keeps `target` if the template has a draft too. */
async function detachTarget({ repositories: { drafts } }: Runtime, target: EditorTarget): Promise<EditorTarget> {
  const detachedTarget = { ...target, hostId: null };
  const storedDraft = await drafts.read(getDraftId(target));
  if (!storedDraft) return detachedTarget;
  const id = getDraftId(detachedTarget);
  if (await drafts.read(id)) return target;
  await drafts.write({ ...storedDraft, ...detachedTarget, id });
  await drafts.remove(storedDraft.id);
  return detachedTarget;
}

/** Resolves to null if the template no longer exists and no draft of it is stored. */
export async function openDraft(runtime: Runtime, requestedTarget: EditorTarget): Promise<OpenedDraft | null> {
  const { services, repositories } = runtime;
  const hostWidget = (await services.widgetHost.listWidgets()).find(({ hostId }) => hostId === requestedTarget.hostId);
  const isWidgetRemoved = requestedTarget.hostId !== null && !hostWidget;
  const target = isWidgetRemoved ? await detachTarget(runtime, requestedTarget) : requestedTarget;
  const [storedTemplate, storedDraft, instances] = await Promise.all([
    target.templateId === null ? null : readTemplate(repositories, target.templateId),
    repositories.drafts.read(getDraftId(target)),
    repositories.instances.readAll(),
  ]);
  if (target.templateId !== null && !storedTemplate && !storedDraft) return null;

  const instance = instances.find(candidate => candidate.hostId === target.hostId);
  const widgetSize = hostWidget?.sizes[0] ?? null;
  return {
    target,
    draft: {
      template: storedTemplate ?? createBlankForWidget(runtime, widgetSize),
      tapAction: instance?.tapAction ?? null,
      locked: instance?.locked ?? false,
    },
    recoveredDraft: storedDraft?.draft ?? null,
    widgetSize,
  };
}
