import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { requireHttpsUrl } from '@/lib/release-url';
import { getAppRuntime } from '@/services/app-runtime';
import { createNativeServices } from '@/services/native/native-services';
import { defineNativeTasks } from '@/services/native/native-tasks';

const services = createNativeServices(
  requireHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
);

defineNativeTasks(getAppRuntime(services).backgroundTasks);
registerRootComponent(() => createElement(App, { services }));
