import { registerRootComponent } from 'expo';

import { App } from '@/app/app';

import { createPreviewServices } from './preview-services';

// The query parameter lets one exported bundle work with any test server.
const apiPort =
  new URLSearchParams(location.search).get('apiPort') ?? process.env.EXPO_PUBLIC_DEV_API_PORT;
const services = createPreviewServices(`http://${location.hostname}:${Number(apiPort)}`);

registerRootComponent(() => <App services={services} />);
