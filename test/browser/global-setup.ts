import { startSharedServer } from '../support/test-server';
import { startPreviewServer } from './preview-server';

/** Serves the preview beside a test server. */
export default async function startPreview() {
  const stopApi = await startSharedServer();
  try {
    const { previewUrl, fileServer } = await startPreviewServer(process.env.TEST_API_URL);
    process.env.TEST_PREVIEW_URL = previewUrl;
    return async () => {
      fileServer.close();
      await stopApi();
    };
  } catch (error) {
    await stopApi();
    throw error;
  }
}
