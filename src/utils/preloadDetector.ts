/**
 * jschardet decompresses its models on first use, which blocks JavaScript. Call this while
 * the system's file picker covers the app.
 */
export async function preloadDetector(): Promise<void> {
  const { decodeText } = await import('./decodeText');
  // Any non-ASCII byte needs the models.
  decodeText(Uint8Array.of(0xe9));
}
