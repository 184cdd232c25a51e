import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '@/app/app';
import { getAppRuntime } from '@/services/app-runtime';
import { parseTileSource } from '@/services/map/tiles';
import { createNativeServices } from '@/services/native/native-services';
import { defineNativeTasks } from '@/services/native/native-tasks';

// The dev API runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const services = createNativeServices(
  `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`,
  parseTileSource(process.env.EXPO_PUBLIC_TILE_URL, process.env.EXPO_PUBLIC_TILE_ATTRIBUTION),
);

defineNativeTasks(getAppRuntime(services).backgroundTasks);
registerRootComponent(() => <App services={services} />);
