import { useCallback, useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, View, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';

import { SPACING } from '@/constants/design-tokens';
import { ScrollIntoViewContext, type ScrollIntoView } from '@/contexts/scroll-context';

/** Leaves room for the label above an input and the error below it. */
const TARGET_MARGIN = SPACING.xxl;

/** A scroll view whose descendants can scroll into view, and stay there when the keyboard opens. */
export function FormScrollView({
  contentContainerStyle,
  children,
  ...props
}: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const lastTargetRef = useRef<RefObject<View | null>>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollIntoView = useCallback<ScrollIntoView>((targetRef) => {
    lastTargetRef.current = targetRef;
    if (!contentRef.current) return;
    targetRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + TARGET_MARGIN - viewport.height;
      const maxOffset = Math.max(0, top - TARGET_MARGIN);
      const y = Math.min(Math.max(viewport.offset, minOffset), maxOffset);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }, []);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (hasShrunk && lastTargetRef.current) scrollIntoView(lastTargetRef.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={{ flexGrow: 1 }}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      {...props}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}
