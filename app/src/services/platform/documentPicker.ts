import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { UploadFile } from '../api/client';

export interface PickedDocument {
  file: UploadFile;
  byteCount: number;
  /** Deletes the app's copy of the document. */
  deleteCopy: () => void;
}

export interface DocumentPicker {
  /** Resolves to null when the reader cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: Android's providers give CSV files many different MIME types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return {
      file: {
        uri: asset.uri,
        name: asset.name,
        type: asset.mimeType ?? 'application/octet-stream',
      },
      byteCount: copy.size,
      deleteCopy: () => {
        if (copy.exists) copy.delete();
      },
    };
  },
};
