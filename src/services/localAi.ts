/** `disabled` is iOS only: Apple Intelligence is turned off in Settings. */
export type AiAvailability =
  | { available: true }
  | {
      available: false;
      reason: 'unsupportedDevice' | 'disabled' | 'modelNotReady';
    };

/** The system's on-device language model. */
export interface LocalAi {
  /** Never rejects. On Android it starts the download of a missing model. */
  isAvailable(): Promise<AiAvailability>;
  /** Resolves with the model's unvalidated reply, the input of `parseProposal`. */
  extract(text: string): Promise<string>;
}
