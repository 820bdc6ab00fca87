import { generateCurrencyData } from './cldr/generateCurrencyData';
import { generateCurrencyEndings } from './cldr/generateCurrencyEndings';
import { generateLanguageNames } from './cldr/generateLanguageNames';
import { generateScaleWords } from './cldr/generateScaleWords';
import { generateSpelloutRules } from './cldr/generateSpelloutRules';
import { generateUnitNames } from './cldr/generateUnitNames';
import { generateWeekendDays } from './cldr/generateWeekendDays';
import { generateZoneData } from './cldr/generateZoneData';

generateCurrencyData();
generateCurrencyEndings();
generateLanguageNames();
generateScaleWords();
generateSpelloutRules();
generateUnitNames();
generateWeekendDays();
generateZoneData();
