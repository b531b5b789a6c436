import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { FieldScrollContext } from './fieldScroll';

/** A field that is taller than the viewport may scroll its label out of view, but not the start of its input. */
const LABEL_HEIGHT = 24;

interface FieldScrollViewProps {
  children: ReactNode;
}

/** A scrolling form that keeps the field in use above the keyboard, with its result and key row. */
export function FieldScrollView({ children }: FieldScrollViewProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const [activeFieldId, activateField] = useState<string | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const visibleFieldRef = useRef<View | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToField = useCallback(() => {
    if (!contentRef.current) return;
    visibleFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const offset = Math.min(top + height + SPACING.smallGap - viewport.height, top + LABEL_HEIGHT);
      if (offset > viewport.offset) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }, []);

  const keepFieldVisible = useCallback(
    (field: View) => {
      visibleFieldRef.current = field;
      scrollToField();
      return () => {
        if (visibleFieldRef.current === field) visibleFieldRef.current = null;
      };
    },
    [scrollToField],
  );

  const fieldScroll = useMemo(
    () => ({ activeFieldId, activateField, keepFieldVisible }),
    [activeFieldId, keepFieldVisible],
  );

  const handleLayout = (event: LayoutChangeEvent): void => {
    viewportRef.current.height = event.nativeEvent.layout.height;
    scrollToField();
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => (viewportRef.current.offset = event.nativeEvent.contentOffset.y)}
      onLayout={handleLayout}
      onContentSizeChange={scrollToField}
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
        <FieldScrollContext value={fieldScroll}>{children}</FieldScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: SPACING.cardPadding, paddingHorizontal: SPACING.gutter },
});
