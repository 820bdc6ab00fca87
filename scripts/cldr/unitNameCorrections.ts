import type { Language } from '../../src/domain/languages/Language';

/**
 * Model-translated replacements, for where CLDR gives only a symbol, a misspelling or the name of
 * another unit. A key is a unit ID, a prefix or "per". A corrected unit keeps none of CLDR's plural
 * forms and abbreviations, so those that should match follow the name, separated by "|".
 */
// prettier-ignore
export const UNIT_NAME_CORRECTIONS: Partial<Record<Language, Record<string, string>>> = {
  ar: { 'acre': 'أكر', 'acre-foot': 'أكر قدم', 'kilowatt-hour': 'كيلوواط ساعة|كيلو واط ساعة' },
  az: {
    'decimeter': 'desimetr', 'micrometer': 'mikrometr', 'nanometer': 'nanometr', 'parsec': 'parsek',
    'nautical-mile': 'dəniz mili', 'mile-scandinavian': 'Skandinaviya mili', 'knot': 'düyün',
    'square-yard': 'kvadrat yard', 'decade': 'onillik', 'grain': 'qran', 'point': 'punkt',
    'meter-per-square-second': 'metr/saniyə²',
  },
  bn: {
    'per': '{0} প্রতি {1}', 'kibi': 'কিবি{0}', 'mebi': 'মেবি{0}', 'gibi': 'গিবি{0}', 'tebi': 'টেবি{0}',
    'pebi': 'পেবি{0}', 'point': 'পয়েন্ট', 'fathom': 'ফ্যাদম', 'stone': 'স্টোন', 'grain': 'গ্রেইন',
    'atmosphere': 'অ্যাটমোস্ফিয়ার', 'square-yard': 'বর্গ গজ', 'pound-force': 'পাউন্ড-বল',
    'newton-meter': 'নিউটন-মিটার',
  },
  ca: { dekameter: 'decàmetres', hectometer: 'hectòmetres' },
  da: {
    'british-thermal-unit': 'britiske varmeenheder', 'pound-force': 'pundkraft',
    'pound-force-foot': 'pundkraft-fod', 'mile-per-gallon': 'miles pr. gallon', 'bushel': 'bushels',
    'mile-per-hour': 'miles i timen', 'square-mile': 'kvadrat-miles',
  },
  el: {
    micro: 'μικρο{0}', milli: 'μιλι{0}', kilo: 'κιλο{0}', mega: 'μεγα{0}', giga: 'γιγα{0}',
    tera: 'τερα{0}', kibi: 'kibi{0}', mebi: 'mebi{0}', gibi: 'gibi{0}', tebi: 'tebi{0}',
    pebi: 'pebi{0}', dekameter: 'δεκάμετρα', hectometer: 'εκατόμετρα', dekagram: 'δεκάγραμμα',
    hectogram: 'εκατόγραμμα', microliter: 'μικρόλιτρα', milliradian: 'χιλιοστά του ακτινίου',
    quarter: 'τρίμηνα|τρίμηνο',
  },
  es: {
    'dekameter': 'decámetros', 'hectometer': 'hectómetros', 'milliradian': 'milirradianes',
    'therm-us': 'therms estadounidenses|therm estadounidense',
  },
  fa: {
    'per': '{0} بر {1}', 'pound': 'پوند', 'acre': 'ایکر', 'acre-foot': 'ایکر فوت',
    'stone': 'استون', 'grain': 'گرین',
  },
  fi: { point: 'pisteet', quarter: 'vuosineljännekset|vuosineljännes|vuosineljännestä' },
  fr: { point: 'points typographiques|point typographique' },
  he: {
    'square-decimeter': 'דצימטר רבוע', 'square-millimeter': 'מילימטר רבוע',
    'cubic-decimeter': 'דצימטר מעוקב', 'cubic-millimeter': 'מילימטר מעוקב',
    'meter': 'מטר|מטרים|מ׳',
  },
  hi: { 'point': 'पॉइंट', 'stone': 'स्टोन', 'grain': 'ग्रेन', 'ounce-troy': 'ट्रॉय औंस' },
  hr: {
    'g-force': 'g-sila', 'pound-force-foot': 'funta-stope|funta-stopa',
    'acre': 'akri|akr|akra|akara', 'quart': 'kvarti|kvart|kvarta',
    'quarter': 'tromjesečja|tromjesečje',
  },
  hu: {
    'acre': 'acre', 'acre-foot': 'acre-láb', 'bushel': 'bushel', 'fathom': 'angol öl',
    'teaspoon': 'teáskanál',
  },
  id: { bushel: 'bushel' },
  it: { decade: 'decenni|decennio', bushel: 'bushel' },
  kk: { decade: 'онжылдық' },
  ko: { 'atmosphere': '기압', 'decade': '10년', 'pound-force-foot': '파운드포스 피트' },
  lt: {
    'millimeter-ofhg': 'gyvsidabrio stulpelio milimetrai|gyvsidabrio stulpelio milimetras|' +
      'gyvsidabrio stulpelio milimetro|gyvsidabrio stulpelio milimetrų',
    'petabyte': 'petabaitai|petabaitas|petabaito|petabaitų',
    'decade': 'dešimtmečiai|dešimtmetis|dešimtmečio|dešimtmečių',
    'grain': 'granai|granas|grano|granų', 'acre-foot': 'akro pėdos|akro pėda|akro pėdų',
  },
  ms: { quarter: 'suku tahun' },
  nl: { 'pound-force-per-square-inch': 'pound-force per vierkante inch' },
  pl: { pint: 'pinty|pinta|pint', cup: 'szklanki|szklanka|szklanek' },
  pt: {
    micro: 'micro{0}', milli: 'mili{0}', hecto: 'hecto{0}', kilo: 'quilo{0}',
    dekameter: 'decâmetros', hectometer: 'hectômetros', milliradian: 'milirradianos',
  },
  ro: { bushel: 'busheli' },
  sr: { stone: 'stouni|stoun|stouna' },
  sv: { bushel: 'bushel' },
  tr: { 'mile-scandinavian': 'İskandinav mili', 'grain': 'grain' },
  uk: { tablespoon: 'столові ложки|столова ложка|столових ложок|столової ложки|ст. ложки' },
  ur: { atmosphere: 'ایٹموسفیئر' },
  vi: {
    'stone': 'stone', 'pascal': 'pascal', 'bushel': 'bushel', 'acre-foot': 'acre-foot',
    'hertz': 'hertz', 'kilohertz': 'kilôhertz', 'megahertz': 'mêgahertz', 'gigahertz': 'gigahertz',
    'acre': 'mẫu Anh',
  },
  'zh-Hans': {
    per: '{0}每{1}', point: '点', kibi: '二进制千{0}', mebi: '二进制兆{0}', gibi: '二进制吉{0}',
    tebi: '二进制太{0}', pebi: '二进制拍{0}', decade: '十年', century: '世纪|个世纪',
    'therm-us': '美制撒姆',
  },
  'zh-Hant': {
    micro: '微{0}', milli: '毫{0}', deka: '十{0}', hecto: '百{0}', kilo: '千{0}', mega: '百萬{0}',
    giga: '吉{0}', tera: '兆{0}', kibi: '二進位千{0}', mebi: '二進位百萬{0}', gibi: '二進位吉{0}',
    tebi: '二進位兆{0}', pebi: '二進位拍{0}', microliter: '微升', byte: '位元組', kilobyte: '千位元組',
    megabyte: '百萬位元組', gigabyte: '吉位元組', terabyte: '兆位元組', petabyte: '拍位元組',
    bit: '位元', kilobit: '千位元', megabit: '百萬位元', gigabit: '吉位元', terabit: '兆位元',
    quarter: '季',
    // CLDR uses 兆 for both mega and tera.
    megahertz: '百萬赫', megaliter: '百萬公升', megapascal: '百萬帕',
  },
};
