import { sanitizeFileName } from './sanitizeFileName';

test.each([
  ['keeps an invoice number', 'INV-2027-0001', 'INV-2027-0001'],
  ['keeps other scripts', 'فاتورة', 'فاتورة'],
  ['removes path segments', '../../etc/passwd', 'etc passwd'],
  ['replaces a name with no usable character', '///', 'document'],
])('%s', (_name, name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});
