export interface Display {
  setKeepAwake(isEnabled: boolean): void;
  /** 0..1. */
  getBrightness(): Promise<number>;
  /** Sets the brightness, 0..1, until `restoreBrightness`. */
  overrideBrightness(brightness: number): Promise<void>;
  restoreBrightness(): Promise<void>;
}
