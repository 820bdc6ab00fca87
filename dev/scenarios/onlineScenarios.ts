import type { BackendErrorCode } from '../../src/services/RecognitionService';
import { createSampleReceipt } from '../stand-ins/createSampleReceipt';
import type { Scenario } from './Scenario';

const SLOW_REPLY_MS = 60_000;

const rejectWithSimulatedError = () => Promise.reject(new Error('Simulated failure'));

function createBackendFailure(errorCode: BackendErrorCode): Scenario {
  return ({ fakes }) => {
    fakes.recognition.errorCode = errorCode;
  };
}

export const ONLINE_SCENARIOS: Record<string, Scenario> = {
  offline({ fakes }) {
    fakes.network.isOffline = true;
    fakes.ads.setLoadStatus('failed');
  },
  timeout: createBackendFailure('timeout'),
  unavailable: createBackendFailure('unavailable'),
  unreadable: createBackendFailure('unreadable'),
  'slow-reply'({ fakes }) {
    fakes.recognition.delayMs = SLOW_REPLY_MS;
  },
  receipt({ fakes }) {
    const { regions } = createSampleReceipt();
    fakes.recognition.extractedNumbers = { numbers: ['1250.75', '1087.61', '163.14'], regions };
  },
  'many-numbers'({ fakes }) {
    const prices = Array.from({ length: 30 }, (_, index) => `${index ** 3}.90`);
    fakes.recognition.extractedNumbers = { numbers: ['999999999999999.99', ...prices] };
  },
  'no-numbers'({ fakes }) {
    fakes.recognition.extractedNumbers = { numbers: [] };
  },
  'camera-denied'({ services }) {
    Object.assign(services.loadCamera(), { isPermissionGranted: false });
  },
  'camera-failure'({ services }) {
    Object.assign(services.loadCamera(), { takePhoto: rejectWithSimulatedError });
  },
  'microphone-denied'({ fakes }) {
    fakes.microphone.permission = 'denied';
  },
  'microphone-failure'({ fakes }) {
    fakes.microphone.startRecording = rejectWithSimulatedError;
  },
  silence({ fakes }) {
    fakes.recognition.text = '';
  },
  'long-transcript'({ fakes }) {
    fakes.recognition.text =
      'seven hundred and seventy-seven thousand three hundred and eighteen point four five divided by the square root of eighty-one';
  },
  'unknown-word'({ fakes }) {
    fakes.recognition.text = 'two thirds of ninety';
  },
  'flags-off'({ fakes }) {
    fakes.featureFlagSource.overrides = {
      ocr_enabled: false,
      voice_enabled: false,
      ads_enabled: false,
    };
  },
  'ad-failure'({ fakes }) {
    fakes.ads.setLoadStatus('failed');
  },
};
