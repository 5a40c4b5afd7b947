/** On-device recognition of Japanese and Latin text. */
export interface TextRecognizer {
  /**
   * `imageUri` comes from `Files.getFileUri`. Resolves with the lines joined by `\n`, or
   * with an empty string when there is no text. Rejects when the image cannot be read.
   */
  recognizeText(imageUri: string): Promise<string>;
}
