import type { Language } from '../languages/Language';
import type { VocabularyEntry } from './SpeechToken';

/**
 * Model-translated forms that only some languages have, and that therefore have no translation key.
 * A suffix is listed with the mark that joins it to digits. Scale words add to those of CLDR.
 */
export const GRAMMAR_VOCABULARY: Partial<Record<Language, readonly VocabularyEntry[]>> = {
  az: [
    ['caseSuffix', '-a, -ə, -ya, -yə'],
    ['trailingOf', '-i, -ı'],
    ['trailingRoot', 'kvadrat kökü, kökü'],
  ],
  bn: [
    ['trailingRoot', 'এর বর্গমূল, -এর বর্গমূল'],
    ['unsupported', 'সাড়ে, সোয়া, সওয়া, পৌনে'],
  ],
  ca: [
    ['filler', 'el'],
    ['scale', 'mil', '1e3'],
  ],
  el: [['filler', 'το, η']],
  es: [['filler', 'el']],
  fi: [
    ['caseSuffix', ':lla, :llä'],
    ['trailingOf', ':sta, :stä'],
    ['trailingRoot', ':n neliöjuuri'],
  ],
  hi: [
    ['trailingRoot', 'का वर्गमूल, का स्क्वायर रूट, का रूट'],
    ['scale', 'हजार', '1e3'],
    ['unsupported', 'साढ़े, साढे, सवा, पौने'],
  ],
  hu: [
    ['caseSuffix', '-val, -vel, -gyel, -mal, -tal, -tel, -cal, -cel'],
    ['caseSuffix', '-zal, -zel, -szal, -nal, -nel, -rel, -dal'],
    ['trailingOf', 'százaléka, %-a', '%'],
    ['trailingRoot', 'négyzetgyöke, gyöke'],
  ],
  it: [
    ['filler', 'il, la'],
    ['scale', 'mille', '1e3'],
  ],
  ja: [
    ['trailingRoot', 'の平方根'],
    ['trailingPower', '乗'],
    ['postfix', 'の二乗, の自乗', '^2'],
    ['postfix', 'の三乗', '^3'],
    ['scale', '百', '100'],
    ['scale', '千', '1e3'],
  ],
  kk: [
    ['caseSuffix', '-ға, -ге, -қа, -ке'],
    ['trailingOf', '-ы, -і'],
    ['trailingRoot', 'квадрат түбірі, түбірі'],
  ],
  ko: [
    ['trailingRoot', '의 제곱근'],
    ['trailingPower', '승, 제곱'],
    ['postfix', '의 제곱', '^2'],
    ['postfix', '의 세제곱', '^3'],
    ['scale', '백', '100'],
  ],
  tr: [
    ['trailingOf', "'i, 'ı, 'u, 'ü, 'si, 'sı, 'su, 'sü"],
    ['trailingRoot', 'karekökü'],
  ],
  ur: [
    ['trailingRoot', 'کا جذر, کا جذر المربع, کا اسکوائر روٹ'],
    ['unsupported', 'ساڑھے, سوا, پونے'],
  ],
  vi: [
    ['scale', 'ngàn', '1e3'],
    ['scale', 'tỉ', '1e9'],
  ],
  'zh-Hans': [
    ['trailingRoot', '的平方根, 的算术平方根'],
    ['trailingPower', '次方, 次幂'],
    ['postfix', '的平方', '^2'],
    ['postfix', '的立方', '^3'],
    ['scale', '百', '100'],
    ['scale', '千', '1e3'],
  ],
  'zh-Hant': [
    ['trailingRoot', '的平方根'],
    ['trailingPower', '次方, 次冪'],
    ['postfix', '的平方', '^2'],
    ['postfix', '的立方', '^3'],
    ['scale', '百', '100'],
    ['scale', '千', '1e3'],
  ],
};
