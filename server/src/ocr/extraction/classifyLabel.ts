import { normalizeSearchText } from '../../../../src/domain/text/normalizeSearchText';

export type LabelKind = 'finalTotal' | 'total' | 'component' | 'deduction' | 'payment' | 'unknown';

function createPattern(keywords: string): RegExp {
  return new RegExp(keywords.trim().split(/\s+/).join('|'));
}

// Keywords are regular expressions without spaces and accents, which the model often omits.
// It has almost no Cyrillic, and reads "ИТОГО" as similar Latin letters.
const FINAL_TOTAL = createPattern(`
  grandtotal due$ amountdue totaldue balancedue payable topay rounded afterround
  zuzahlen gesamtbetrag endbetrag rechnungsbetrag apayer ttc apagar dapagare tebetalen dozaplaty
  kuhrade nauhradu attbetala abetale atbetale maksettava fizetendo deplata zaplatiti zauplatu
  moketi geneltoplam odenecek totalbayar jumlahbesar thanhtoan
  应付 應付 应收 應收 实付 實付 总计 總計 請求`);

const TOTAL = createPattern(`
  tota summ[ae] suma gesamt betrag montant importe importo razem celkem spolu
  yhteensa ialt osszesen ukupno isviso toplam yekun jumlah tongcong tongtien ^[иhn]toro?$
  合计 合計 总额 總額`);

const TAX = createPattern('tax vat gst mwst ust$ tva iva btw kdv ptu ppn moms mva alv dph pdv 税');
const TAX_INCLUDED = createPattern('in[ck] with after con com avec 込 含');

/** Sums that are not the amount to pay. */
const COMPONENT = createPattern(`
  sub sous zwischen aratoplam 小计 小計 ex[ck]l before ht$ netto(?!tal) includedin
  qty quantity item count points tip$
  change ruckgeld zuruck rendu cambio resto troco wisselgeld reszta kembali 找零 釣`);

const DEDUCTION = createPattern(`
  disc saving saved coupon voucher ^rounding deposit rabat remise descuento desconto sconto korting`);

const PAYMENT = createPattern(`
  cash tender paid payment card visa master debit credit ^bar$ gegeben karte especes carte
  efectivo tarjeta contant dinheiro gotowka nakit tunai 现金 現金 預`);

/** Classifies the text that precedes an amount. */
export function classifyLabel(label: string): LabelKind {
  const text = normalizeSearchText(label)
    .replace(/0(?=\p{L})/gu, 'o')
    .replace(/\P{L}/gu, '');
  if (DEDUCTION.test(text) && !text.includes('after')) {
    return 'deduction';
  }
  if (COMPONENT.test(text) || (TAX.test(text) && !TAX_INCLUDED.test(text))) {
    return 'component';
  }
  if (FINAL_TOTAL.test(text)) {
    return 'finalTotal';
  }
  if (PAYMENT.test(text)) {
    return 'payment';
  }
  return TOTAL.test(text) ? 'total' : 'unknown';
}
