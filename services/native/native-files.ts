import { LIMITS } from '@windrow/domain';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PDF_MARGIN_POINTS, type FileService, type PickedFile } from '../files/file-service';

const A4_PORTRAIT_POINTS = { width: 595, height: 842 };
const A4_LANDSCAPE_POINTS = { width: 842, height: 595 };
const PDF_MARGINS = {
  top: PDF_MARGIN_POINTS,
  right: PDF_MARGIN_POINTS,
  bottom: PDF_MARGIN_POINTS,
  left: PDF_MARGIN_POINTS,
};

const EXPORT_DIRECTORY_NAME = 'exports';

function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** Returns a path in an emptied directory, so that earlier exports do not stay on the phone. */
function prepareExportFile(fileName: string): File {
  deleteSharedFiles();
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();
  return new File(directory, fileName);
}

/** Deletes the picker's cached copy, which would otherwise stay on the phone after sign-out. */
function convertAsset({ name, size, uri }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  // A file above the import limit is never read.
  if (size && size > LIMITS.importedFileBytes) file.delete();
  return {
    name,
    sizeBytes: size ?? null,
    readBytes: () => file.bytes().finally(() => file.delete()),
  };
}

export const nativeFiles: FileService = {
  deleteSharedFiles,

  async pickFiles() {
    // A MIME filter would hide valid KML and GeoJSON files.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: true,
    });
    return (assets ?? []).map(convertAsset);
  },

  async shareFile({ fileName, mimeType, content }) {
    const file = prepareExportFile(fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf({ fileName, html, isLandscape }) {
    const pageSize = isLandscape ? A4_LANDSCAPE_POINTS : A4_PORTRAIT_POINTS;
    const { uri } = await printToFileAsync({ html, ...pageSize, margins: PDF_MARGINS });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};
