export type ChosenFile = { name: string; mimeType?: string; bytes: Uint8Array };

/** Plays the user in a picker. No files means that the user cancelled. */
export type FileChooser = (options: {
  accept: string;
  isMultiple: boolean;
}) => Promise<ChosenFile[]>;
