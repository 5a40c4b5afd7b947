import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  getMonotonicTimeMs(): number;
  getBootId(): string | null;
  /** Emitted when the wall time is set, or after a time zone change has reached Hermes. */
  readonly onClockChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FudebakoClock');
