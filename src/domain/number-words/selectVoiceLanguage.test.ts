import { selectVoiceLanguage } from './selectVoiceLanguage';

test.each([
  ['prefers the region of a variant', 'en-GB', ['en-US', 'en-GB'], 'en-GB'],
  ['prefers Brazil for Portuguese', 'pt', ['pt-PT', 'pt-BR'], 'pt-BR'],
  ['accepts another region', 'en-IN', ['fr-FR', 'en-AU'], 'en-AU'],
  ['accepts Android’s code for Hebrew', 'he', ['iw-IL'], 'iw-IL'],
  ['does not take Filipino for Finnish', 'fi', ['fil-PH'], null],
  ['does not take an unsupported language for English', 'en', ['sw-KE'], null],
])('%s', (_name, language, voiceTags, expected) => {
  expect(selectVoiceLanguage(voiceTags, language)).toBe(expected);
});
