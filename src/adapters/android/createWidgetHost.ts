import type { WidgetHost } from '../../services/WidgetHost';
import NativeWidgetHost from './specs/NativeWidgetHost';

export function createWidgetHost(): WidgetHost {
  return {
    listWidgets: () => NativeWidgetHost.listWidgets(),
    async publishFrame(hostId, frame) {
      const isPublished = await NativeWidgetHost.publishFrame(hostId, JSON.stringify(frame));
      return isPublished ? 'published' : 'baseImageMissing';
    },
    publishPlaceholder: hostId => NativeWidgetHost.publishPlaceholder(hostId),
    requestPin: (templateId, size, previewPngBase64) =>
      NativeWidgetHost.requestPin(templateId, size.widthDp, size.heightDp, previewPngBase64),
    listHostChanges: () => NativeWidgetHost.listHostChanges(),
    acknowledgeHostChanges: changeIds => NativeWidgetHost.acknowledgeHostChanges(changeIds),
    setReservedHostEnabled: (hostId, isEnabled) => NativeWidgetHost.setReservedHostEnabled(hostId, isEnabled),
    getSurfaceSupport: () => NativeWidgetHost.getSurfaceSupport(),
    takeLaunchRequest: () => NativeWidgetHost.takeLaunchRequest(),
    subscribeToLaunchRequests(listener) {
      const subscription = NativeWidgetHost.onLaunchRequest(listener);
      return () => subscription.remove();
    },
  };
}
