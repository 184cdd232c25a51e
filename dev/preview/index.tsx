import { Assets as navigationImages } from '@react-navigation/elements';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';

import { App } from '@/app/app';

import { createPreviewServices } from './preview-services';

const services = createPreviewServices(new URLSearchParams(location.search));

// A browser loads each font and image on first use, which would fail once the preview is offline.
document.fonts.addEventListener('loadingdone', () =>
  document.fonts.forEach((font) => void font.load()),
);
for (const image of navigationImages) {
  const { uri: src } = Asset.fromModule(image);
  document.head.append(Object.assign(new Image(), { src }));
}

registerRootComponent(() => <App services={services} />);
