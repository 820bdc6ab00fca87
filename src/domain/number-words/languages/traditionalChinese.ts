import { createChineseGrammar } from './createChineseGrammar';

export const traditionalChinese = createChineseGrammar({
  language: 'zh-Hant',
  hundredMillion: '億',
  countingTwo: '兩',
  minusPrefix: '負',
  point: '點',
  yuanPrefixes: { CNY: '', HKD: '港幣', MOP: '澳門幣', SGD: '新加坡幣', TWD: '' },
  currencies: {
    EUR: { unit: ['歐元'], subunit: ['歐分'] },
    GBP: { unit: ['英鎊'], subunit: ['便士'] },
    USD: { unit: ['美元'], subunit: ['美分'] },
  },
});
