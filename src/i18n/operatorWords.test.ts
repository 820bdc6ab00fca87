import { evaluateExpression } from '../domain/expression/evaluateExpression';
import { LANGUAGES } from '../domain/languages/Language';
import { parseSpokenExpression } from '../domain/speech/parseSpokenExpression';
import { parseSpokenNumber } from '../domain/speech/parseSpokenNumber';
import { loadTranslations } from './loadTranslations';

function createLocale(language) {
  const { operatorWords } = loadTranslations(language).voice;
  return language === 'en'
    ? undefined
    : { language, decimalSeparator: 'dot', getOperatorWords: (name) => operatorWords[name] };
}

function evaluateTranscript(transcript, language) {
  const result = parseSpokenExpression(transcript, createLocale(language));
  return result.status === 'ok' ? evaluateExpression(result.value, 'deg') : result;
}

/** The values of 12+4, 12−4, 12×4, 12÷4, 15% of 80 and √9. */
const EXPECTED_VALUES = ['16', '8', '48', '3', '12', '3'];

/** Model-translated, in the order of `EXPECTED_VALUES`. */
// prettier-ignore
const TRANSCRIPTS = {
  ar: ['12 زائد 4', '12 ناقص 4', '12 في 4', '12 على 4', '15 في المئة من 80', 'الجذر التربيعي لـ9'],
  az: ['12 üstəgəl 4', '12 çıx 4', '12 vur 4', '12 bölünsün 4-ə', '80-in 15 faizi', '9-un kvadrat kökü'],
  bn: ['১২ যোগ ৪', '১২ বিয়োগ ৪', '১২ গুণ ৪', '১২ ভাগ ৪', '৮০-এর ১৫ শতাংশ', '৯ এর বর্গমূল'],
  ca: ['12 més 4', '12 menys 4', '12 per 4', '12 entre 4', 'El 15 per cent de 80', 'Arrel quadrada de 9'],
  cs: ['12 plus 4', '12 minus 4', '12krát 4', '12 děleno 4', '15 procent z 80', 'odmocnina z 9'],
  da: ['12 plus 4', '12 minus 4', '12 gange 4', '12 divideret med 4', '15 procent af 80', 'kvadratroden af 9'],
  de: ['12 plus 4', '12 minus 4', '12 mal 4', '12 geteilt durch 4', '15 Prozent von 80', 'Wurzel aus 9'],
  el: ['12 συν 4', '12 μείον 4', '12 επί 4', '12 διά 4', 'Το 15 τοις εκατό του 80', 'Η τετραγωνική ρίζα του 9'],
  en: ['12 plus 4', '12 minus 4', '12 times 4', '12 divided by 4', '15 percent of 80', 'square root of 9'],
  es: ['12 más 4', '12 menos 4', '12 por 4', '12 entre 4', 'El 15 por ciento de 80', 'La raíz cuadrada de 9'],
  fa: ['۱۲ به‌علاوه ۴', '۱۲ منهای ۴', '۱۲ ضربدر ۴', '۱۲ تقسیم بر ۴', '۱۵ درصد از ۸۰', 'جذر ۹'],
  fi: ['12 plus 4', '12 miinus 4', '12 kertaa 4', '12 jaettuna 4:llä', '15 prosenttia 80:stä', 'neliöjuuri 9:stä'],
  fr: ['12 plus 4', '12 moins 4', '12 fois 4', '12 divisé par 4', '15 pour cent de 80', 'racine carrée de 9'],
  he: ['12 ועוד 4', '12 פחות 4', '12 כפול 4', '12 לחלק ל-4', '15 אחוז מ-80', 'שורש של 9'],
  hi: ['12 जमा 4', '12 घटा 4', '12 गुणा 4', '12 भाग 4', '80 का 15 प्रतिशत', '9 का वर्गमूल'],
  hr: ['12 plus 4', '12 minus 4', '12 puta 4', '12 podijeljeno s 4', '15 posto od 80', 'korijen iz 9'],
  hu: ['12 meg 4', '12 mínusz 4', '12-szer 4', '12 osztva 4-gyel', '80 15 százaléka', '9 négyzetgyöke'],
  id: ['12 tambah 4', '12 kurang 4', '12 kali 4', '12 dibagi 4', '15 persen dari 80', 'akar dari 9'],
  it: ['12 più 4', '12 meno 4', '12 per 4', '12 diviso 4', 'Il 15 per cento di 80', 'La radice quadrata di 9'],
  ja: ['12足す4', '12引く4', '12かける4', '12割る4', '80の15パーセント', '9の平方根'],
  kk: ['12 қосу 4', '12 алу 4', '12 көбейту 4', '12 бөлу 4', '80-нің 15 пайызы', '9-дың квадрат түбірі'],
  ko: ['12 더하기 4', '12 빼기 4', '12 곱하기 4', '12 나누기 4', '80의 15퍼센트', '9의 제곱근'],
  lt: ['12 plius 4', '12 minus 4', '12 kart 4', '12 padalinti iš 4', '15 procentų nuo 80', 'šaknis iš 9'],
  ms: ['12 tambah 4', '12 tolak 4', '12 darab 4', '12 bahagi 4', '15 peratus daripada 80', 'punca kuasa dua 9'],
  nb: ['12 pluss 4', '12 minus 4', '12 ganger 4', '12 delt på 4', '15 prosent av 80', 'kvadratroten av 9'],
  nl: ['12 plus 4', '12 min 4', '12 keer 4', '12 gedeeld door 4', '15 procent van 80', 'de wortel van 9'],
  pl: ['12 plus 4', '12 minus 4', '12 razy 4', '12 podzielić przez 4', '15 procent z 80', 'pierwiastek z 9'],
  pt: ['12 mais 4', '12 menos 4', '12 vezes 4', '12 dividido por 4', '15 por cento de 80', 'raiz quadrada de 9'],
  ro: ['12 plus 4', '12 minus 4', '12 ori 4', '12 împărțit la 4', '15 la sută din 80', 'radical din 9'],
  ru: ['12 плюс 4', '12 минус 4', '12 умножить на 4', '12 разделить на 4', '15 процентов от 80', 'корень из 9'],
  sk: ['12 plus 4', '12 mínus 4', '12-krát 4', '12 delené 4', '15 percent z 80', 'odmocnina z 9'],
  sr: ['12 plus 4', '12 minus 4', '12 puta 4', '12 podeljeno sa 4', '15 posto od 80', 'koren iz 9'],
  sv: ['12 plus 4', '12 minus 4', '12 gånger 4', '12 delat med 4', '15 procent av 80', 'roten ur 9'],
  th: ['12 บวก 4', '12 ลบ 4', '12 คูณ 4', '12 หารด้วย 4', '15 เปอร์เซ็นต์ของ 80', 'รากที่สองของ 9'],
  tr: ['12 artı 4', '12 eksi 4', '12 çarpı 4', '12 bölü 4', "80'in yüzde 15'i", "9'un karekökü"],
  uk: ['12 плюс 4', '12 мінус 4', '12 помножити на 4', '12 поділити на 4', '15 відсотків від 80', 'корінь з 9'],
  ur: ['12 جمع 4', '12 منفی 4', '12 ضرب 4', '12 تقسیم 4', '80 کا 15 فیصد', '9 کا جذر'],
  vi: ['12 cộng 4', '12 trừ 4', '12 nhân 4', '12 chia 4', '15 phần trăm của 80', 'căn bậc hai của 9'],
  'zh-Hans': ['12加4', '12减4', '12乘以4', '12除以4', '80的百分之15', '9的平方根'],
  'zh-Hant': ['12加4', '12減4', '12乘以4', '12除以4', '80的百分之15', '根號9'],
};

describe.each(LANGUAGES)('language %s:', (language) => {
  test.each(EXPECTED_VALUES.map((expected, index) => [TRANSCRIPTS[language][index], expected]))(
    '"%s" is %s',
    (transcript, expected) => {
      expect(evaluateTranscript(transcript, language)).toEqual({ status: 'ok', value: expected });
    },
  );
});

test.each([
  ['a prefix joined by a maqaf', 'he', '12 לחלק ב־4', '3'],
  ['a minus sign after a joined prefix', 'he', '12 לחלק ב--4', '-3'],
  ['a minus sign after a whole word', 'he', '12 כפול-4', '-48'],
  ['a minus sign in a language with suffixes', 'hu', '12-4', '8'],
  ['a suffix that is an operator', 'de', '12-mal 4', '48'],
  ['a suffix that means "of"', 'hu', '80-nak a 15 százaléka', '12'],
  ['a suffix on the percent sign', 'hu', '80 15%-a', '12'],
  ['a suffix after a typographic apostrophe', 'tr', '80’in %15’i kaç eder?', '12'],
  ['a percentage after an operator', 'hu', '36 osztva 80 15 százaléka', '3'],
  ['percent before its number', 'tr', '200 artı yüzde 15', '230'],
  ['percent before its number', 'zh-Hans', '百分之15', '0.15'],
  ['percent before its number', 'th', 'ร้อยละ 15 ของ 80', '12'],
  ['a root after a genitive', 'fi', '9:n neliöjuuri', '3'],
  ['a root of the last operand', 'ja', '16足す9の平方根', '19'],
  ['a power', 'ja', '2の3乗', '8'],
  ['a power', 'zh-Hans', '2的3次方', '8'],
  ['a power', 'ko', '2의 3승', '8'],
  ['a square', 'ko', '3의 제곱', '9'],
  ['a negative exponent', 'zh-Hant', '10的負2次方', '0.01'],
  ['a power of a power', 'ja', '2の3乗の2乗', '64'],
  ['scale words in operands', 'ko', '3만 나누기 2천', '15'],
])('reads %s in %s', (_name, language, transcript, expected) => {
  expect(evaluateTranscript(transcript, language)).toEqual({ status: 'ok', value: expected });
});

test.each([
  ['adjacent numbers', 'de', '80 15 Prozent'],
  ['a percentage directly after an amount of money', 'ko', '8000원 15%'],
  ['two numbers that may be one grouped number', 'hu', '80 150 százaléka'],
  ['a divisor before the dividend', 'hu', '4-gyel osztva 12'],
  ['a divisor before the dividend', 'fi', '4:llä jaettuna 12'],
  ['a divisor before the dividend', 'zh-Hans', '4除12'],
  ['a denominator before the numerator', 'ja', '4分の3'],
  ['a verb after both operands', 'tr', "12'den 4 çıkar"],
  ['a verb after both operands', 'ko', '12를 4로 나누기'],
  ['a verb after both operands', 'hi', '12 में से 4 घटा'],
  ['an unlisted suffix', 'hu', '12-ből 4'],
  ['a cube root', 'ja', '8の3乗根'],
  ['a cube root', 'ko', '8의 3제곱근'],
  ['a cube root', 'zh-Hans', '8的立方根'],
  ['a root whose operand is uncertain', 'ja', '80の20%の平方根'],
])('rejects %s in %s', (_name, language, transcript) => {
  expect(parseSpokenExpression(transcript, createLocale(language)).status).toBe('error');
});

describe('a number', () => {
  test.each([
    ['ja', '3万', '30000'],
    ['ja', '1億2345万6789円', '123456789'],
    ['ja', '1億500万', '105000000'],
    ['ko', '3만', '30000'],
    ['ko', '1억 2천5백만 원', '125000000'],
    ['zh-Hans', '1.5万亿', '1500000000000'],
    ['th', '3 ล้าน', '3000000'],
    ['th', '1 หมื่น 5 พันล้าน', '15000000000'],
    ['vi', '3 triệu', '3000000'],
    ['vi', '3 triệu 50 nghìn', '3050000'],
    ['de', '2 Millionen', '2000000'],
    ['de', '1,5 Billionen', '1500000000000'],
    ['pt', '2 bilhões', '2000000000'],
    ['es', '2 mil millones', '2000000000'],
    ['hi', '2 लाख 5 हज़ार', '205000'],
    ['ru', 'минус 5 тысяч', '-5000'],
    ['de', '12 mal 4', '12'],
    ['de', '12 Euro 50', '12.50'],
    ['he', 'כ-80 אלף', '80000'],
  ])('in %s, "%s" is %s', (language, transcript, expected) => {
    expect(parseSpokenNumber(transcript, createLocale(language))).toEqual({
      status: 'ok',
      value: expected,
    });
  });

  test.each([
    ['a coefficient in words', 'de', 'zwei Millionen'],
    ['a coefficient in words', 'ja', '三万5000'],
    ['a last scale word that may be omitted', 'zh-Hans', '3万5'],
    ['a last scale word that may be omitted', 'vi', '3 triệu 500'],
    ['a last scale word that may be omitted', 'ko', '1억 5천'],
    ['a fraction word before it', 'hi', 'साढ़े 3 लाख'],
    ['a fraction word after it', 'vi', '3 triệu rưỡi'],
    ['a fraction after the word for plus', 'cs', '2 a půl'],
    ['a remainder after the word for plus', 'cs', '2 miliony a 500 tisíc'],
    ['a second number beside it', 'hu', '80 15'],
  ])('is rejected with %s in %s', (_name, language, transcript) => {
    expect(parseSpokenNumber(transcript, createLocale(language)).status).toBe('error');
  });
});
