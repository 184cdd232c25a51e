import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS, RADII, SPACING } from '@/constants/design-tokens';
import { createStyleHook, useTheme } from '@/contexts/theme-context';

import { Icon } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

const TRACK_HEIGHT = 68;
const THUMB_INSET = 5;
const COMMIT_FRACTION = 0.72;

interface SlideToConfirmProps {
  label: string;
  accessibilityLabel: string;
  onConfirm(): void;
  /** Called in place of a slide by a screen reader, a keyboard or a tap on the track. */
  onActivate(): void;
}

export function SlideToConfirm({
  label,
  accessibilityLabel,
  onConfirm,
  onActivate,
}: SlideToConfirmProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const [maxOffset, setMaxOffset] = useState(0);
  const offset = useSharedValue(0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const panGesture = Gesture.Pan()
    .withTestId('slide-to-confirm')
    .onUpdate(({ translationX }) => {
      offset.set(clamp(translationX, 0, maxOffset));
    })
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && maxOffset > 0 && translationX >= maxOffset * COMMIT_FRACTION) {
        scheduleOnRN(onConfirm);
      }
    })
    .onFinalize(() => {
      offset.set(withTiming(0, { duration: DURATIONS_MS.normal }));
    });

  return (
    <View onLayout={({ nativeEvent }) => setMaxOffset(nativeEvent.layout.width - TRACK_HEIGHT)}>
      <Touchable
        aria-label={accessibilityLabel}
        accessibilityActions={[{ name: 'activate' }]}
        style={styles.track}
        onAccessibilityAction={() => onActivate()}
        onPress={() => onActivate()}
      >
        <Typography variant="subheading" numberOfLines={2} isCentered style={styles.label}>
          {label}
        </Typography>
      </Touchable>
      <GestureDetector gesture={panGesture}>
        <Animated.View aria-hidden style={[styles.thumbTarget, thumbStyle]}>
          <View style={styles.thumb}>
            <Icon name="arrow-forward" size={26} color={tones.brand.onSolid} />
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  track: {
    height: TRACK_HEIGHT,
    justifyContent: 'center',
    paddingLeft: TRACK_HEIGHT,
    paddingRight: SPACING.xl,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: tones.brand.border,
    backgroundColor: colors.selectedSurface,
  },
  label: { color: colors.title },
  thumbTarget: {
    position: 'absolute',
    width: TRACK_HEIGHT,
    height: TRACK_HEIGHT,
    padding: THUMB_INSET,
  },
  thumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: tones.brand.solid,
  },
}));
