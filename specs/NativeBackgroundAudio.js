// @flow
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Takes the iOS audio session or Android audio focus, and keeps the process running until
   * `endBackgroundTask`. Resolves to false if the system refuses, as it does during a call.
   */
  activateAudioSession(): Promise<boolean>;
  deactivateAudioSession(): void;
  endBackgroundTask(): void;
  /** Android only; iOS needs no service to play in the background. */
  startForegroundService(): void;
  stopForegroundService(): void;
  /** A native timer, which keeps running on a locked Android phone. */
  waitForDelay(delayMs: number): Promise<void>;
  /** Emits 'focusLost' for a call or another app's audio, and 'outputDisconnected'. */
  +onInterruption: CodegenTypes.EventEmitter<string>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('BackgroundAudio'): Spec);
