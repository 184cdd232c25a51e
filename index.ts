import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { requireHttpsUrl } from '@/lib/release-url';
import { createNativeServices } from '@/services/native/native-services';

const services = createNativeServices(
  requireHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
);

registerRootComponent(() => createElement(App, { services }));
