import { createChineseGrammar } from './createChineseGrammar';

export const simplifiedChinese = createChineseGrammar({
  language: 'zh-Hans',
  hundredMillion: '亿',
  countingTwo: '两',
  minusPrefix: '负',
  point: '点',
  yuanPrefixes: { CNY: '', HKD: '港币', MOP: '澳门币', SGD: '新加坡币', TWD: '新台币' },
  currencies: {
    EUR: { unit: ['欧元'], subunit: ['欧分'] },
    GBP: { unit: ['英镑'], subunit: ['便士'] },
    USD: { unit: ['美元'], subunit: ['美分'] },
  },
});
