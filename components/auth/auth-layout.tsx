import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import {
  Button,
  Column,
  FormScrollView,
  Row,
  ScreenFooter,
  Typography,
  type ButtonAction,
} from '@/components/design-system';
import { SPACING } from '@/constants/design-tokens';
import { DARK_PALETTE } from '@/constants/palettes';
import { createStyleHook, useTheme } from '@/contexts/theme-context';
import { useSetting } from '@/hooks/use-settings';

import { FieldArtwork } from './field-artwork';

const MAX_ARTWORK_HEIGHT = 240;
const MIN_ARTWORK_HEIGHT = 128;
/** The height that keeps the sign-in form and its footer visible without scrolling. */
const FORM_HEIGHT = 520;
const DOME_HEIGHT = 44;

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  footerAction: ButtonAction & { kind?: 'primary' | 'text' };
  children: ReactNode;
}

/** The frame of every screen before the user is in a group. */
export function AuthLayout({
  title,
  subtitle,
  footerAction,
  children,
}: AuthLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const artworkHeight = Math.min(
    MAX_ARTWORK_HEIGHT,
    Math.max(MIN_ARTWORK_HEIGHT, height - top - FORM_HEIGHT),
  );
  const [language, setLanguage] = useSetting('language');
  const otherLanguage = language === 'en' ? 'tr' : 'en';
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <StatusBar style="light" />
      <FormScrollView
        bounces={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <View style={{ height: artworkHeight }}>
          <FieldArtwork />
          <Row isSpread style={styles.brandRow}>
            <Typography variant="display" allowFontScaling={false} style={styles.brand}>
              {t('common.appName')}
            </Typography>
            <Button
              kind="outline"
              size="small"
              icon="language"
              label={t(`common.languages.${otherLanguage}`)}
              onPress={() => setLanguage(otherLanguage)}
            />
          </Row>
          <Svg
            aria-hidden
            width="100%"
            height={DOME_HEIGHT}
            viewBox="0 0 100 10"
            preserveAspectRatio="none"
            style={styles.dome}
          >
            <Path d="M0 10 V9 Q50 -9 100 9 V10 Z" fill={colors.surface} />
          </Svg>
        </View>
        <Column gap="lg" style={styles.panel}>
          <Column gap="xs">
            <Typography role="heading" variant="display" style={styles.title}>
              {title}
            </Typography>
            <Typography variant="small" tone="muted">
              {subtitle}
            </Typography>
          </Column>
          {children}
        </Column>
        {/* The footer scrolls, because a pinned one covers the submit button on a short screen. */}
        <ScreenFooter>
          <Button kind="text" {...footerAction} />
        </ScreenFooter>
      </FormScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: DARK_PALETTE.colors.selectedSurface },
  scrollView: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  brandRow: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  brand: { color: DARK_PALETTE.colors.text },
  dome: { position: 'absolute', bottom: -1 },
  panel: { flexGrow: 1, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
  title: { color: colors.title },
}));
