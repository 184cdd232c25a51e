import type { FileService, PickedFile } from '@/services/files/file-service';

function convertFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const previewFiles: FileService = {
  deleteSharedFiles: () => undefined,

  pickFiles: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: true,
      });
      input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? [], convertFile));
      input.click();
    }),

  async shareFile({ fileName, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },

  // The browser's own print dialog makes the PDF.
  sharePdf: async ({ html }) =>
    void open(URL.createObjectURL(new Blob([html], { type: 'text/html' }))),
};
