import { spellAmount } from '../spellAmount';
import { spellNumber } from '../spellNumber';

test.each([
  ['spells 90', '90', 'ενενήντα'],
  ['accents the feminine 13', '13000', 'δεκατρείς χιλιάδες'],
  ['uses the feminine 14', '14000', 'δεκατέσσερις χιλιάδες'],
  ['adds ν to a hundred that continues', '101', 'εκατόν ένα'],
])('%s', (_name, value, expected) => {
  expect(spellNumber(value, 'el')).toBe(expected);
});

test.each([
  ['3 agrees with a neuter noun', '3.01', 'EUR', 'τρία ευρώ και ένα λεπτό'],
  ['every word agrees with a feminine noun', '1203', 'GBP', 'χίλιες διακόσιες τρεις λίρες Αγγλίας'],
  ['the plural of IDR is corrected', '5', 'IDR', 'πέντε ρουπίες Ινδονησίας'],
  ['the plural of ZWG is corrected', '5', 'ZWG', 'πέντε χρυσά Ζιμπάμπουε'],
  ['MKD has the current country name', '5', 'MKD', 'πέντε δηνάρια Βόρειας Μακεδονίας'],
])('in an amount, %s', (_name, value, currency, expected) => {
  expect(spellAmount(value, 'el', currency)).toBe(expected);
});
