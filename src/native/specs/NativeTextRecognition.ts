import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Japanese and Latin text recognition with Apple's Vision framework. */
export interface Spec extends TurboModule {
  /**
   * `imageUri` is a percent-encoded `file://` URI. Resolves with the lines
   * joined by `\n`, or with an empty string when the image has no text.
   *
   * Rejection code: `failed`.
   */
  recognizeText(imageUri: string): Promise<string>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('FudebakoTextRecognition');
