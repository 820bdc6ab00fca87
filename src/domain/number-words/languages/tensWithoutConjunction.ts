/** Croatian and Serbian tens. CLDR's optional "i" ("dvadeset i jedan") also joins the subunits. */
export const TENS_WITHOUT_CONJUNCTION = {
  20: 'dvadeset[ >>]',
  30: 'trideset[ >>]',
  40: 'četrdeset[ >>]',
  50: 'pedeset[ >>]',
  60: 'šezdeset[ >>]',
  70: 'sedamdeset[ >>]',
  80: 'osamdeset[ >>]',
  90: 'devedeset[ >>]',
};
