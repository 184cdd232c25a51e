import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { requireHttpsUrl } from '@/lib/release-url';
import { getAppRuntime } from '@/services/app-runtime';
import { parseTileSource } from '@/services/map/tiles';
import { createNativeServices } from '@/services/native/native-services';
import { defineNativeTasks } from '@/services/native/native-tasks';

const tileSource = parseTileSource(
  process.env.EXPO_PUBLIC_TILE_URL,
  process.env.EXPO_PUBLIC_TILE_ATTRIBUTION,
);
if (tileSource) requireHttpsUrl('EXPO_PUBLIC_TILE_URL', tileSource.urlTemplate);

const services = createNativeServices(
  requireHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
  tileSource,
);

defineNativeTasks(getAppRuntime(services).backgroundTasks);
registerRootComponent(() => createElement(App, { services }));
