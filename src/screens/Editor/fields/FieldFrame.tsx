import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../constants/theme';
import { useFieldScroll } from './fieldScroll';

interface FieldFrameProps {
  label: string;
  /** Shown at the end of the label line. */
  badge?: ReactNode;
  isKeptVisible?: boolean;
  children: ReactNode;
}

/** A label above a control. The control carries the label for TalkBack. */
export function FieldFrame({ label, badge, isKeptVisible = false, children }: FieldFrameProps): ReactElement {
  const { keepFieldVisible } = useFieldScroll();
  const frameRef = useRef<View>(null);

  useEffect(() => {
    if (isKeptVisible && frameRef.current) return keepFieldVisible(frameRef.current);
  }, [isKeptVisible, keepFieldVisible]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <View style={styles.header}>
        <AppText variant="label" color="textSecondary" numberOfLines={1} aria-hidden style={styles.label}>
          {label}
        </AppText>
        {badge}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.gap },
  label: { flexShrink: 1 },
});
