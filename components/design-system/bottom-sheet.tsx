import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, RADII, SPACING } from '@/constants/design-tokens';
import { ScrollIntoViewContext } from '@/contexts/scroll-context';
import { createStyleHook } from '@/contexts/theme-context';

import { RoundButton } from './button';
import { FormScrollView } from './form-scroll-view';
import { Column, Row } from './layout';
import { ScreenFooter } from './screen';
import { Typography } from './typography';

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Gives the sheet its full height and leaves scrolling and padding to `children`. */
  containsList?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A modal sheet that is open while it is mounted. */
export function BottomSheet({
  title,
  subtitle,
  onClose,
  containsList,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    // iOS cannot present a modal while another one animates out, so the modal has no animation.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          focusable={false}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <Animated.View
          entering={FadeInDown.duration(DURATIONS_MS.normal)}
          style={[styles.sheet, containsList && styles.fullHeight]}
          onAccessibilityEscape={onClose}
        >
          <View style={styles.handle} />
          <Row style={styles.header}>
            <Column isFlexible>
              <Typography role="heading" variant="sheetTitle">
                {title}
              </Typography>
              {subtitle ? (
                <Typography variant="small" tone="muted">
                  {subtitle}
                </Typography>
              ) : null}
            </Column>
            <RoundButton kind="filled" icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {containsList ? (
            // A search field in the sheet must not scroll the form behind it.
            <ScrollIntoViewContext value={null}>{children}</ScrollIntoViewContext>
          ) : (
            <FormScrollView contentContainerStyle={styles.body}>{children}</FormScrollView>
          )}
          {footer ? <ScreenFooter>{footer}</ScreenFooter> : <View style={{ height: bottom }} />}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    maxHeight: '90%',
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  fullHeight: { height: '90%' },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.handle,
  },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  body: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.lg },
}));
