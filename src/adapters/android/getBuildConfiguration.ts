import type { BuildConfiguration } from '../../services/DeviceDataSource';
import NativeDeviceData from './specs/NativeDeviceData';

export function getBuildConfiguration(): BuildConfiguration {
  const { hasCallLogAccess, ...constants } = NativeDeviceData.getBuildConfiguration();
  return { ...constants, flavor: hasCallLogAccess ? 'direct' : 'play' };
}
