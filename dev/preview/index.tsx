import { registerRootComponent } from 'expo';

import { App } from '@/app/app';

import { createPreviewServices } from './preview-services';

// The query parameter lets one exported bundle work with any test server.
const apiPort =
  new URLSearchParams(location.search).get('apiPort') ?? process.env.EXPO_PUBLIC_DEV_API_PORT;
const services = createPreviewServices(`http://${location.hostname}:${Number(apiPort)}`);

// A browser loads each font on first use, which would fail once the preview is offline.
document.fonts.addEventListener('loadingdone', () =>
  document.fonts.forEach((font) => void font.load()),
);

registerRootComponent(() => <App services={services} />);
