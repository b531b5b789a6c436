import { LAUNCHER_HOST_ID, NOTIFICATION_HOST_ID } from '../../src/constants/hostIds';
import type { HostChange, HostWidget, LaunchRequest, SurfaceSupport, WidgetHost } from '../../src/services/WidgetHost';
import type { Action } from '../../src/types/action';
import type { Point, WidgetSize } from '../../src/types/geometry';
import type { WidgetSurface } from '../../src/types/widgetInstance';
import type { FakeScheduler } from './createFakeScheduler';
import { applyFrame, resolveTap, type DisplayedFrame } from './displayedFrame';
import { createObservableState, type ObservableState } from './observableState';

const DEFAULT_SIZE: WidgetSize = { widthDp: 360, heightDp: 170 };
const RESERVED_WIDGETS: readonly Omit<HostWidget, 'density'>[] = [
  { hostId: NOTIFICATION_HOST_ID, surface: 'lock', sizes: [{ widthDp: 320, heightDp: 120 }] },
  { hostId: LAUNCHER_HOST_ID, surface: 'launcher', sizes: [{ widthDp: 320, heightDp: 96 }] },
];

export interface FakeWidget extends HostWidget {
  /** Null while the widget shows "Tap to choose a design". */
  readonly frame: DisplayedFrame | null;
  readonly publishCount: number;
}

export interface FakeWidgetHostState {
  readonly widgets: readonly FakeWidget[];
  readonly hostChanges: readonly HostChange[];
  readonly launchRequest: LaunchRequest | null;
  /** The actions that taps ran, oldest first. */
  readonly executedActions: readonly Action[];
  readonly surfaceSupport: SurfaceSupport;
  /** Pixels per dp of the widgets placed from now on. */
  readonly density: number;
  readonly nextHostId: number;
  readonly nextChangeNumber: number;
}

export interface FakeWidgetHost extends WidgetHost {
  readonly state: ObservableState<FakeWidgetHostState>;
  /** Adds a widget as the configure activity does: placeholder first, then the app opens. Returns the host id. */
  placeWidget(sizes?: readonly WidgetSize[], surface?: WidgetSurface): number;
  resizeWidget(hostId: number, sizes: readonly WidgetSize[]): void;
  removeWidget(hostId: number): void;
  /** A system backup restore, which reports the id mapping. The lists are parallel. */
  restoreWidgets(oldHostIds: readonly number[], newHostIds: readonly number[]): void;
  /** A launcher's own restore, which changes the id and reports nothing. */
  restoreWidgetFromLauncher(oldHostId: number, newHostId: number): void;
  /** `point` is in widget dp at the first size. Without it, the tap misses every region. */
  tapWidget(hostId: number, point?: Point): void;
  /** Throws if `hostId` is not placed. */
  getWidget(hostId: number): FakeWidget;
}

export function createFakeWidgetHost(scheduler: FakeScheduler): FakeWidgetHost {
  const state = createObservableState<FakeWidgetHostState>({
    widgets: [],
    hostChanges: [],
    launchRequest: null,
    executedActions: [],
    surfaceSupport: { canPinWidgets: true, hasLockScreenWidgets: false, launcherPlugin: 'notInstalled' },
    density: 3,
    nextHostId: 1,
    nextChangeNumber: 1,
  });

  function findWidget(hostId: number): FakeWidget | undefined {
    return state.get().widgets.find(widget => widget.hostId === hostId);
  }

  function getWidget(hostId: number): FakeWidget {
    const widget = findWidget(hostId);
    if (!widget) {
      throw new Error(`hostId must identify a placed widget, received ${hostId}`);
    }
    return widget;
  }

  function addWidget(widget: Omit<HostWidget, 'density'>): void {
    const { widgets, density, nextHostId } = state.get();
    state.update({
      widgets: [...widgets, { ...widget, density, frame: null, publishCount: 0 }],
      nextHostId: Math.max(nextHostId, widget.hostId + 1),
    });
  }

  function updateWidget(hostId: number, changes: Partial<FakeWidget>): void {
    const { widgets } = state.get();
    state.update({ widgets: widgets.map(widget => (widget.hostId === hostId ? { ...widget, ...changes } : widget)) });
  }

  function deleteWidget(hostId: number): void {
    state.update({ widgets: state.get().widgets.filter(widget => widget.hostId !== hostId) });
  }

  function replaceHostIds(oldHostIds: readonly number[], newHostIds: readonly number[]): void {
    const widgets = state.get().widgets.map(widget => {
      const hostId = newHostIds[oldHostIds.indexOf(widget.hostId)];
      return hostId === undefined ? widget : { ...widget, hostId, frame: null };
    });
    state.update({ widgets, nextHostId: Math.max(state.get().nextHostId, ...newHostIds.map(hostId => hostId + 1)) });
  }

  function recordChange(createChange: (id: string) => HostChange): void {
    const { hostChanges, nextChangeNumber } = state.get();
    state.update({
      hostChanges: [...hostChanges, createChange(`change${nextChangeNumber}`)],
      nextChangeNumber: nextChangeNumber + 1,
    });
  }

  /** The widget provider is a broadcast receiver, so its task may not use the network. */
  function notifyHostChange(forcedHostIds: readonly number[]): void {
    scheduler.startTask({ reasons: ['host'], forcedHostIds, isNetworkAllowed: false });
  }

  return {
    state,
    getWidget,

    listWidgets: async () =>
      state.get().widgets.map(({ hostId, surface, sizes, density }) => ({ hostId, surface, sizes, density })),

    async publishFrame(hostId, frame) {
      const widget = findWidget(hostId);
      if (!widget) {
        return 'published';
      }
      const displayedFrame = applyFrame(widget.frame, frame);
      if (!displayedFrame) {
        return 'baseImageMissing';
      }
      updateWidget(hostId, { frame: displayedFrame, publishCount: widget.publishCount + 1 });
      return 'published';
    },

    publishPlaceholder: async hostId => updateWidget(hostId, { frame: null }),

    async requestPin(templateId, { widthDp, heightDp }) {
      const { surfaceSupport, nextHostId: hostId } = state.get();
      if (!surfaceSupport.canPinWidgets) {
        return false;
      }
      addWidget({ hostId, surface: 'home', sizes: [{ widthDp, heightDp }] });
      recordChange(id => ({ id, type: 'pinned', hostId, templateId }));
      notifyHostChange([hostId]);
      return true;
    },

    listHostChanges: async () => [...state.get().hostChanges],

    async acknowledgeHostChanges(changeIds) {
      state.update({ hostChanges: state.get().hostChanges.filter(change => !changeIds.includes(change.id)) });
    },

    async setReservedHostEnabled(hostId, isEnabled) {
      const reservedWidget = RESERVED_WIDGETS.find(widget => widget.hostId === hostId);
      if (!reservedWidget) {
        throw new Error(`hostId must be a reserved id, received ${hostId}`);
      }
      if (!isEnabled) {
        deleteWidget(hostId);
      } else if (!findWidget(hostId)) {
        addWidget(reservedWidget);
      }
    },

    getSurfaceSupport: async () => state.get().surfaceSupport,

    async takeLaunchRequest() {
      // As on a device, every subscriber is notified before the request is cleared.
      await Promise.resolve();
      const { launchRequest } = state.get();
      if (launchRequest) {
        state.update({ launchRequest: null });
      }
      return launchRequest;
    },

    subscribeToLaunchRequests: listener =>
      state.subscribe(({ launchRequest }, previousState) => {
        if (launchRequest && launchRequest !== previousState.launchRequest) {
          listener();
        }
      }),

    placeWidget(sizes = [DEFAULT_SIZE], surface = 'home') {
      const hostId = state.get().nextHostId;
      addWidget({ hostId, surface, sizes });
      notifyHostChange([hostId]);
      state.update({ launchRequest: { type: 'configure', hostId } });
      return hostId;
    },

    resizeWidget(hostId, sizes) {
      updateWidget(hostId, { sizes });
      notifyHostChange([hostId]);
    },

    removeWidget(hostId) {
      deleteWidget(hostId);
      recordChange(id => ({ id, type: 'deleted', hostId }));
      notifyHostChange([]);
    },

    restoreWidgets(oldHostIds, newHostIds) {
      replaceHostIds(oldHostIds, newHostIds);
      recordChange(id => ({ id, type: 'restored', oldHostIds, newHostIds }));
      notifyHostChange(newHostIds);
    },

    restoreWidgetFromLauncher(oldHostId, newHostId) {
      replaceHostIds([oldHostId], [newHostId]);
      notifyHostChange([newHostId]);
    },

    tapWidget(hostId, point) {
      const { frame } = getWidget(hostId);
      if (!frame) {
        state.update({ launchRequest: { type: 'configure', hostId } });
        return;
      }
      const target = resolveTap(frame, point);
      if (target === 'openEditor') {
        state.update({ launchRequest: { type: 'edit', hostId } });
      } else if (target) {
        state.update({ executedActions: [...state.get().executedActions, target] });
        if (target.type === 'refresh') {
          scheduler.startTask({ reasons: ['user'], forcedHostIds: [], isNetworkAllowed: true });
        }
      }
    },
  };
}
