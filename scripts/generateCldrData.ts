import { generateCurrencyData } from './cldr/generateCurrencyData';
import { generateLanguageNames } from './cldr/generateLanguageNames';

generateCurrencyData();
generateLanguageNames();
