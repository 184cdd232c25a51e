import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/services-context';
import { ThemeContext, THEMES } from '@/contexts/theme-context';
import { useSetting } from '@/hooks/use-settings';

const FONTS = {
  Fraunces_700Bold,
  PlusJakartaSans_400Regular,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
};

void SplashScreen.preventAutoHideAsync();

/** Provides the theme and fonts, keeps every screen above the keyboard, and hides the splash screen. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isRestored = useStore(useRuntime().account.store, ({ status }) => status !== 'loading');
  const [appearance] = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, backgroundColor: theme.colors.page }}
      >
        {children}
      </KeyboardAvoidingView>
    </ThemeContext>
  );
}
