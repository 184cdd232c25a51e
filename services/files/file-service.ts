export interface PickedFile {
  name: string;
  /** Null when the provider does not report a size. */
  sizeBytes: number | null;
  /** Can be called only once, and only when `sizeBytes` is within `LIMITS.importedFileBytes`. */
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface PdfDocument {
  fileName: string;
  /** A complete document. Android takes its margins from the `@page` rule. */
  html: string;
  isLandscape: boolean;
}

export const PDF_MARGIN_POINTS = 36;

/** Sharing resolves in the same way whether the user shares or cancels. */
export interface FileService {
  /** Returns no files when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  shareFile(file: SharedFile): Promise<void>;
  /** Prints `html` to an A4 PDF and shares it. */
  sharePdf(document: PdfDocument): Promise<void>;
  /** Deletes the copy of the last shared file. */
  deleteSharedFiles(): void;
}
