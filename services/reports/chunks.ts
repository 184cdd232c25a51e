const CHUNK_SIZE = 250;

/** `fraction` is between 0 and 1. */
export type ProgressListener = (fraction: number) => void;

/** Maps `items` in chunks and yields to the event loop after each, so that the UI can render. */
export async function mapChunks<Item, Result>(
  items: Item[],
  mapChunk: (chunk: Item[]) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    const chunk = items.slice(startIndex, startIndex + CHUNK_SIZE);
    results.push(mapChunk(chunk));
    onProgress?.((startIndex + chunk.length) / items.length);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  return results;
}
