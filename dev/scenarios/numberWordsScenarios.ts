import type { Scenario } from './Scenario';

export const NUMBER_WORDS_SCENARIOS: Record<string, Scenario> = {
  'no-voices'({ fakes }) {
    fakes.speechSynthesizer.voiceLanguages = [];
  },
  'read-aloud-failure'({ fakes }) {
    fakes.speechSynthesizer.shouldFail = true;
  },
};
