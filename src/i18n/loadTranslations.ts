import type { Language } from '../domain/languages/Language';
import business from './locales/en/business.json';
import calculator from './locales/en/calculator.json';
import core from './locales/en/core.json';
import dateTime from './locales/en/dateTime.json';
import engineering from './locales/en/engineering.json';
import invoices from './locales/en/invoices.json';
import numberWords from './locales/en/numberWords.json';
import quickAnswers from './locales/en/quickAnswers.json';
import recognition from './locales/en/recognition.json';
import study from './locales/en/study.json';
import units from './locales/en/units.json';

const english = {
  ...core,
  ...calculator,
  ...numberWords,
  ...invoices,
  ...business,
  ...study,
  ...units,
  ...engineering,
  ...dateTime,
  ...recognition,
  ...quickAnswers,
};

export type Translations = typeof english;

export function loadTranslations(_language: Language): Translations {
  return english;
}
