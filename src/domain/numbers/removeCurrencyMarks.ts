import { isCurrencyCode } from '../money/currencies';

/** A currency sign, with the country letters that may precede it ("US$", "R$", "E£"). */
const CURRENCY_SIGN = /^[A-Z]{0,3}[$¢£¥֏؋৳฿៛₠-⃀﷼＄￠￡￥￦]$/;

/** "5K€", "5M$" and "50¢" carry a multiplier, so removing the mark would misread the amount. */
const SCALED_CURRENCY_SIGN = /^(?:[KMBGT]|MM|BN|MD|MIO|MRD)[^A-Z]$|[¢￠₥₰]$/;

const CURRENCY_ABBREVIATIONS = new Set(
  (
    'rs re rp rm tk kr kč zł ft lei din fr tl đ s/ ksh dh euro euros dollar dollars ' +
    'р руб грн тг дин रु रू টাকা روپے ریال ريال تومان ر.س د.إ د.ك ج.م 元 円 圓 원 บาท'
  ).split(' '),
);

const LEADING_MARK = /^([+-]?) ?([^\d ,.+-][^\d ,+-]*) ?/;
const TRAILING_MARK = /^(.*\d[.,]?) ?([^\d ,.'٫٬+-][^\d ,+-]*)$/;

/** "500/-" and "500.-" state that an amount has no subunit. */
const WHOLE_AMOUNT_SUFFIX = /(\d) ?(?:\/[-=]|[.,]-{1,2})(?!.*\d)/;

function isCurrencyMark(mark: string): boolean {
  return (
    CURRENCY_SIGN.test(mark) ||
    isCurrencyCode(mark.toUpperCase()) ||
    CURRENCY_ABBREVIATIONS.has(mark.toLowerCase().replace(/\.$/, ''))
  );
}

function removeLeadingMark(match: string, sign: string, mark: string): string {
  if (mark === '%' || mark === 'R' || isCurrencyMark(mark)) {
    return sign;
  }
  const endsWithDecimalPoint = match.endsWith('.') && isCurrencyMark(mark.slice(0, -1));
  return endsWithDecimalPoint ? `${sign}.` : match;
}

function removeTrailingMark(match: string, numeral: string, mark: string): string {
  const isRemovable = mark === '%' || (isCurrencyMark(mark) && !SCALED_CURRENCY_SIGN.test(mark));
  return isRemovable ? numeral : match;
}

/** Removes a known currency or percent mark from either end of `text`. Other letters are kept. */
export function removeCurrencyMarks(text: string): string {
  return text
    .replace(WHOLE_AMOUNT_SUFFIX, '$1')
    .replace(LEADING_MARK, removeLeadingMark)
    .replace(TRAILING_MARK, removeTrailingMark);
}
