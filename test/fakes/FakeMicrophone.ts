import type { Microphone, MicrophonePermission } from '../../src/services/Microphone';

const LEVELS = [0.2, 0.6, 0.9, 0.7, 0.3, 0.1, 0.4, 0.8, 0.5, 0.6, 0.2];

export class FakeMicrophone implements Microphone {
  permission: MicrophonePermission = 'granted';
  isRecording = false;

  getPermission = async () => this.permission;

  requestPermission = async () => this.permission === 'granted';

  startRecording = async () => {
    this.isRecording = true;
    let sampleCount = 0;
    return {
      getLevel: () => LEVELS[sampleCount++ % LEVELS.length] ?? 0,
      stopRecording: async () => {
        this.isRecording = false;
        return new Uint8Array(1);
      },
    };
  };
}
