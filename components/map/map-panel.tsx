import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Column, Touchable } from '@/components/design-system';
import {
  DURATIONS_MS,
  RADII,
  SHADOWS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '@/constants/design-tokens';
import { MAP_COLORS } from '@/constants/map-tokens';
import { createStyleHook } from '@/contexts/theme-context';

import { getPanelHeights } from './panel-heights';

const HANDLE_HEIGHT = 28;
// The estimates apply until the first layout, so that the map starts near its final size.
const ESTIMATED_HEADER_HEIGHT = 88;
const ESTIMATED_SUMMARY_HEIGHT = 124;
const DRAG_THRESHOLD = 8;
/** A released drag snaps to the height that is nearest after this long at its velocity. */
const MOMENTUM_SECONDS = 0.2;
const TIMING = { duration: DURATIONS_MS.normal };

interface MapPanelProps {
  map: ReactNode;
  /** Stays under the handle while the rest scrolls. */
  toolbar: ReactNode;
  /** The content that shows while the panel is collapsed. */
  summary: ReactNode;
  details: ReactNode;
}

function useMeasuredHeight(initialHeight: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(initialHeight);
  // A covered screen can report a size of zero.
  return [height, ({ nativeEvent: { layout } }) => layout.width > 0 && setHeight(layout.height)];
}

/** A bottom panel that a drag or a tap on its handle expands. `map` takes the remaining height. */
export function MapPanel({ map, toolbar, summary, details }: MapPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [scrollView, setScrollView] = useState<ScrollView | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const [frameHeight, measureFrame] = useMeasuredHeight(useWindowDimensions().height);
  const [headerHeight, measureHeader] = useMeasuredHeight(ESTIMATED_HEADER_HEIGHT);
  const [summaryHeight, measureSummary] = useMeasuredHeight(ESTIMATED_SUMMARY_HEIGHT);
  const [detailsHeight, measureDetails] = useMeasuredHeight(0);
  const { collapsedHeight, expandedHeight } = getPanelHeights({
    frameHeight,
    topInset: useSafeAreaInsets().top,
    headerHeight,
    summaryHeight,
    detailsHeight,
  });
  const heightRange = expandedHeight - collapsedHeight;
  /** 0 when collapsed and 1 when expanded. */
  const expansion = useSharedValue(0);
  const heightStyle = useAnimatedStyle(() => ({
    height: collapsedHeight + expansion.get() * heightRange,
  }));

  function snapPanel(shouldExpand: boolean): void {
    setIsExpanded(shouldExpand);
    expansion.set(
      withTiming(Number(shouldExpand), TIMING, () => scheduleOnRN(setIsDragging, false)),
    );
    if (!shouldExpand) scrollView?.scrollTo({ y: 0 });
  }

  const panGesture = Gesture.Pan()
    .withTestId('map-panel')
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onUpdate(({ translationY }) => {
      expansion.set(clamp(Number(isExpanded) - translationY / Math.max(1, heightRange), 0, 1));
    })
    .onEnd(({ translationY, velocityY }) => {
      const offset = Number(isExpanded) * heightRange - translationY - velocityY * MOMENTUM_SECONDS;
      scheduleOnRN(snapPanel, offset > heightRange / 2);
    });

  return (
    <Column isFlexible style={styles.frame} onLayout={measureFrame}>
      {map}
      <Animated.View style={[styles.panel, heightStyle]}>
        <GestureDetector gesture={panGesture}>
          <View collapsable={false} style={styles.header} onLayout={measureHeader}>
            <Touchable
              aria-label={t(isExpanded ? 'map.collapsePanel' : 'map.expandPanel')}
              aria-expanded={isExpanded}
              hitSlop={{ top: TOUCH_TARGET_SIZE - HANDLE_HEIGHT }}
              style={styles.handleTarget}
              // The release of a drag is not a tap.
              disabled={isDragging}
              onPress={() => snapPanel(!isExpanded)}
            >
              <View style={styles.handle} />
            </Touchable>
            {toolbar}
          </View>
        </GestureDetector>
        <ScrollView
          ref={setScrollView}
          alwaysBounceVertical={false}
          onScrollBeginDrag={() => snapPanel(true)}
        >
          <View style={styles.content} onLayout={measureSummary}>
            {summary}
          </View>
          <View style={styles.content} onLayout={measureDetails}>
            {details}
          </View>
        </ScrollView>
      </Animated.View>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The panel must not cover the map provider's logo, so this colour fills its rounded corners.
  frame: { backgroundColor: MAP_COLORS.backdrop },
  panel: {
    ...SHADOWS.floating,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  handleTarget: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 40, height: 4, borderRadius: RADII.pill, backgroundColor: colors.controlBorder },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
