import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Renders the whole page of a base64 PencilKit drawing on white, `widthPx`
   * pixels wide, with no mounted view. Resolves with a base64 PNG.
   *
   * Rejection code: `failed` (`data` is not a PencilKit drawing).
   */
  renderThumbnail(
    data: string,
    pageWidth: number,
    pageHeight: number,
    widthPx: number,
  ): Promise<string>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('FudebakoPenThumbnail');
