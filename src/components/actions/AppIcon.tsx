import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useAppIconUri } from '../../hooks/actions/useAppIconUri';
import { IconTile } from '../IconTile';

interface AppIconProps {
  packageName: string;
}

export function AppIcon({ packageName }: AppIconProps): ReactElement {
  const uri = useAppIconUri(packageName);
  return uri ? <Image source={{ uri }} aria-hidden fadeDuration={0} style={styles.icon} /> : <IconTile name="apps" />;
}

const styles = StyleSheet.create({
  icon: { width: 36, height: 36 },
});
