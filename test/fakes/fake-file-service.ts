import type { FileService, PdfDocument, SharedFile } from '@/services/files/file-service';

export class FakeFileService implements FileService {
  /** The files that the user picks next. */
  filesToPick: { name: string; bytes: Uint8Array }[] = [];
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedPdfs: PdfDocument[] = [];

  async pickFiles() {
    return this.filesToPick.map(({ name, bytes }) => ({
      name,
      sizeBytes: bytes.length,
      readBytes: async () => bytes,
    }));
  }

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
  }

  deleteSharedFiles() {
    this.sharedFiles.length = 0;
    this.sharedPdfs.length = 0;
  }

  async sharePdf(document: PdfDocument) {
    this.sharedPdfs.push(document);
  }
}
