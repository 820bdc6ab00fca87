import { generateCurrencyData } from './cldr/generateCurrencyData';
import { generateCurrencyEndings } from './cldr/generateCurrencyEndings';
import { generateLanguageNames } from './cldr/generateLanguageNames';
import { generateSpelloutRules } from './cldr/generateSpelloutRules';
import { generateUnitNames } from './cldr/generateUnitNames';
import { generateWeekendDays } from './cldr/generateWeekendDays';
import { generateZoneData } from './cldr/generateZoneData';

generateCurrencyData();
generateCurrencyEndings();
generateLanguageNames();
generateSpelloutRules();
generateUnitNames();
generateWeekendDays();
generateZoneData();
