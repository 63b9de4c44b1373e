import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

/** Implemented for Android only, in MicrophoneTapModule.kt. */
export interface Spec extends TurboModule {
  setEnabled(isEnabled: boolean): void;
  /** 16-bit little-endian PCM in Base64. */
  readonly onSamples: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('MicrophoneTap');
