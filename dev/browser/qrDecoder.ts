/** Reads a QR code from an image's pixels. Resolves to undefined when it has none. */
export async function decodeQrImage(
  imageUri: string,
): Promise<string | undefined> {
  const { default: jsQR } = await import('jsqr');
  const response = await fetch(imageUri);
  const bitmap = await createImageBitmap(await response.blob());
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.drawImage(bitmap, 0, 0);
  const pixels = context.getImageData(0, 0, width, height).data;
  return jsQR(pixels, width, height)?.data;
}
