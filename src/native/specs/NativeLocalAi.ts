import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * - `unsupportedDevice`: the hardware or OS has no model, or none for Japanese.
 * - `disabled`: iOS only. Apple Intelligence is turned off in Settings.
 * - `modelNotReady`: the system is still downloading the model.
 */
type Availability =
  'available' | 'unsupportedDevice' | 'disabled' | 'modelNotReady';

/** The system's on-device model: Foundation Models on iOS 26+, Gemini Nano on Android. */
export interface Spec extends TurboModule {
  /** Never rejects. On Android it asks the system to download a missing model. */
  getAvailability(): Promise<Availability>;
  /**
   * Resolves with unvalidated JSON in one of two shapes:
   *
   *     {"type":"contact","name":"","reading":"","phones":[],"emails":[],"note":""}
   *     {"type":"memo","title":"","body":""}
   *
   * iOS constrains the model to these shapes. Android returns the model's raw
   * reply, possibly in a Markdown code fence, so `instructions` must describe
   * them. `instructions`, `text` and the reply share 4,096 tokens.
   *
   * Rejection codes: `unavailable`, `failed`.
   */
  extractRecord(instructions: string, text: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FudebakoLocalAi');
