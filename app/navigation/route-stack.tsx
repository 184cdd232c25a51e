import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TYPOGRAPHY } from '@/constants/design-tokens';
import { RouteNamesContext } from '@/contexts/routes-context';
import { useTheme, type Theme } from '@/contexts/theme-context';

import type { RouteDefinition } from './route-definition';

const Stack = createNativeStackNavigator();

const { fontFamily, fontSize } = TYPOGRAPHY.subheading;

interface RouteStackProps {
  /** The first route is the initial one. */
  routes: RouteDefinition[];
  /** Surrounds every screen, and can navigate. */
  Frame?: ComponentType<{ children: ReactNode }>;
}

function buildNavigationTheme({ colorScheme, colors, tones }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: tones.brand.text,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: tones.danger.solid,
    },
  };
}

export function RouteStack({ routes, Frame = Fragment }: RouteStackProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const routeNames = useMemo(() => new Set(routes.map(({ name }) => name)), [routes]);
  return (
    <RouteNamesContext value={routeNames}>
      <NavigationContainer theme={navigationTheme}>
        <Frame>
          <Stack.Navigator
            screenOptions={{
              headerShadowVisible: false,
              headerBackButtonDisplayMode: 'minimal',
              // The iOS back menu would skip the discard warning of a form.
              headerBackButtonMenuEnabled: false,
              headerTitleStyle: { fontFamily, fontSize, fontWeight: 'normal' },
            }}
          >
            {routes.map(({ name, component, titleKey, editTitleKey }) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component as ComponentType}
                options={({ route: { params } }) => {
                  const key = params && 'id' in params ? (editTitleKey ?? titleKey) : titleKey;
                  return key ? { title: t(key) } : { headerShown: false };
                }}
              />
            ))}
          </Stack.Navigator>
        </Frame>
      </NavigationContainer>
    </RouteNamesContext>
  );
}
