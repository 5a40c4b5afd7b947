export interface Sharing {
  /** Opens the system share sheet. Dismissing it is not an error. */
  shareText(text: string): Promise<void>;
}
