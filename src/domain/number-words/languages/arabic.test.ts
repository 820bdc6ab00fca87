import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['joins thousands and hundreds with و', '1100', 'ألف ومائة'],
  ['puts the ones before the tens', '25', 'خمسة وعشرون'],
  ['uses the dual of a scale word', '2000000', 'مليونان'],
  ['uses the plural of a scale word after 3 to 10', '103000', 'مائة وثلاثة آلاف'],
  ['uses the accusative of a scale word after 11 to 99', '11000', 'أحد عشر ألفاً'],
  ['shortens 200 before a scale word', '200000', 'مئتا ألف'],
  ['shortens 8 before مائة', '800', 'ثمانمائة'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'ar')).toBe(expected);
});

test.each([
  ['1 follows a masculine noun', '1', 'SAR', 'ريال سعودي واحد'],
  ['1 follows a feminine noun', '1', 'SYP', 'ليرة سورية واحدة'],
  ['2 is the masculine dual', '2', 'SAR', 'ريالان سعوديان'],
  ['2 is the feminine dual', '2', 'SYP', 'ليرتان سوريتان'],
  ['3 takes the masculine plural', '3', 'SAR', 'ثلاثة ريالات سعودية'],
  ['10 takes the feminine plural', '10', 'SYP', 'عشر ليرات سورية'],
  ['11 takes the masculine accusative', '11', 'SAR', 'أحد عشر ريالاً سعودياً'],
  ['11 takes the feminine accusative', '11', 'SYP', 'إحدى عشرة ليرة سورية'],
  ['21 has إحدى before a feminine noun', '21', 'SYP', 'إحدى وعشرون ليرة سورية'],
  ['100 takes the masculine singular', '100', 'SAR', 'مائة ريال سعودي'],
  ['100 takes the feminine singular', '100', 'SYP', 'مائة ليرة سورية'],
  ['103 takes the masculine plural', '103', 'SAR', 'مائة وثلاثة ريالات سعودية'],
  ['103 takes the feminine plural', '103', 'SYP', 'مائة وثلاث ليرات سورية'],
  ['200 loses its nun before a masculine noun', '200', 'SAR', 'مئتا ريال سعودي'],
  ['200 loses its nun before a feminine noun', '200', 'SYP', 'مئتا ليرة سورية'],
  ['2000 loses its nun before a noun', '2000', 'SAR', 'ألفا ريال سعودي'],
  ['a scale word loses its tanwin before a noun', '11000', 'SAR', 'أحد عشر ألف ريال سعودي'],
  ['the subunit agrees separately', '5.05', 'SAR', 'خمسة ريالات سعودية وخمس هللات'],
  ['the dinar has a broken plural', '3.5', 'KWD', 'ثلاثة دنانير كويتية وخمسمائة فلس'],
  ['a loanword does not inflect', '2', 'EUR', 'اثنان يورو'],
  ['the dual loses its nun before a country name', '2', 'HKD', 'دولارا هونغ كونغ'],
  ['the adjective of the rupee is feminine', '1', 'INR', 'روبية هندية واحدة'],
  ['101 repeats the noun before 1', '101', 'SAR', 'مائة ريال سعودي وريال سعودي واحد'],
  ['1002 repeats the noun in the dual', '1002', 'SYP', 'ألف ليرة سورية وليرتان سوريتان'],
  ['102 does not repeat a loanword', '102', 'EUR', 'مائة واثنان يورو'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'ar', currency)).toBe(expected);
});
