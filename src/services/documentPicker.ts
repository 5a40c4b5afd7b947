export type PickedDocument = {
  /** The app's own copy, as a `Files` path. The caller removes it. */
  path: string;
  name: string;
  mimeType: string | undefined;
  sizeBytes: number;
};

export type DocumentPickResult =
  | { status: 'picked'; document: PickedDocument }
  | { status: 'tooLarge'; name: string; sizeBytes: number }
  | { status: 'cancelled' };

export type DocumentToSave = { name: string; mimeType: string; text: string };

/** Both methods reject when the file cannot be copied. */
export interface DocumentPicker {
  pickDocument(options: {
    directory: string;
    maxSizeBytes: number;
  }): Promise<DocumentPickResult>;
  /** Asks the user for a location and writes `text` there as UTF-8. */
  saveDocument(document: DocumentToSave): Promise<'saved' | 'cancelled'>;
}
