import { getPageSize } from './PageSize';
import { renderReportHtml } from './renderReportHtml';

const REPORT = {
  title: 'Tax',
  inputs: [{ label: 'Amount', value: '<script>1</script>' }],
  results: [{ label: 'Gross', value: '$115.00' }],
  steps: [{ label: 'Tax', value: '100 × 15% = 15' }],
};

function renderHtml(language) {
  const labels = { inputs: 'Inputs', steps: 'Steps' };
  return renderReportHtml(REPORT, { language, pageSize: getPageSize('GB'), dateText: '', labels });
}

test.each([
  ['an input', 'Amount'],
  ['the result', '$115.00'],
  ['a step', '100 × 15% = 15'],
  ['the paper size', 'size: A4'],
])('includes %s', (_name, expected) => {
  expect(renderHtml('en')).toContain(expected);
});

test('prints markup in a value as text', () => {
  expect(renderHtml('en')).not.toContain('<script>');
});

test('lays out an Urdu report right to left', () => {
  expect(renderHtml('ur')).toContain('dir="rtl"');
});
