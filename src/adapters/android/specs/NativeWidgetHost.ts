import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';
import type { HostChange, HostWidget, LaunchRequest, SurfaceSupport } from '../../../services/WidgetHost';

export interface Spec extends TurboModule {
  listWidgets(): Promise<HostWidget[]>;
  /** `frameJson` is a `Frame`. Resolves to false if it refers to a full image that the host lacks. */
  publishFrame(hostId: number, frameJson: string): Promise<boolean>;
  publishPlaceholder(hostId: number): Promise<void>;
  requestPin(templateId: string, widthDp: number, heightDp: number, previewPngBase64: string): Promise<boolean>;
  listHostChanges(): Promise<HostChange[]>;
  acknowledgeHostChanges(changeIds: ReadonlyArray<string>): Promise<void>;
  setReservedHostEnabled(hostId: number, isEnabled: boolean): Promise<void>;
  getSurfaceSupport(): Promise<SurfaceSupport>;
  takeLaunchRequest(): Promise<LaunchRequest | null>;
  readonly onLaunchRequest: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WidgetHost');
