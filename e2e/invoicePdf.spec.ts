import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import { renderInvoiceHtml } from '../src/domain/invoice/pdf/renderInvoiceHtml';
import { getPageSize } from '../src/domain/report/PageSize';
import { createIssuedInvoice, createLine, createLines, createParty } from '../test/sampleInvoices';

/** Prints the sample invoice with Chromium, and returns the path of the PDF. */
async function printInvoice(page, changes, regionCode = 'GB') {
  const pdfPath = test.info().outputPath('invoice.pdf');
  await page.setContent(renderInvoiceHtml(createIssuedInvoice(changes), getPageSize(regionCode)));
  await page.pdf({ path: pdfPath, preferCSSPageSize: true });
  return pdfPath;
}

function readPageTexts(pdfPath) {
  const text = execFileSync('pdftotext', ['-layout', pdfPath, '-'], { encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.normalize('NFKC').replace(/\s+/g, ' '));
}

const EXPECTED_WORDS = {
  en: 'Five thousand eight hundred forty-two dollars',
  ar: 'وأربعون',
  'zh-Hans': '伍仟捌佰肆拾贰',
};
for (const [wordsLanguage, expected] of Object.entries(EXPECTED_WORDS)) {
  test(`the PDF has the total in words in ${wordsLanguage}`, async ({ page }) => {
    const pageTexts = readPageTexts(await printInvoice(page, { wordsLanguage }));

    expect(pageTexts).toEqual([expect.stringContaining(expected)]);
  });
}

for (const [regionCode, paperName] of Object.entries({ DE: 'A4', US: 'letter' })) {
  test(`the paper in ${regionCode} is ${paperName}`, async ({ page }) => {
    const pdfPath = await printInvoice(page, {}, regionCode);

    expect(execFileSync('pdfinfo', [pdfPath], { encoding: 'utf8' })).toContain(`(${paperName})`);
  });
}

test('a script tag in a client name prints as text', async ({ page }) => {
  const client = createParty('<script>alert(1)</script>');

  expect(readPageTexts(await printInvoice(page, { client }))[0]).toContain(client.name);
});

for (const [wordsLanguage, word] of Object.entries({ ar: 'هاتف', he: 'טלפון' })) {
  test(`a phone number keeps its order in ${wordsLanguage}`, async ({ page }) => {
    const pdfPath = await printInvoice(page, { wordsLanguage, notes: `${word} +966 11 234 5678` });

    const layout = execFileSync('pdftotext', ['-bbox', pdfPath, '-'], { encoding: 'utf8' });
    const groups = [...layout.matchAll(/xMin="([\d.]+)".*>(\+966|11|234|5678)</g)];
    const groupsFromLeft = groups
      .sort((first, second) => first[1] - second[1])
      .map((match) => match[2]);
    expect(groupsFromLeft).toEqual(['+966', '11', '234', '5678']);
  });
}

test('the table header repeats on every page of 120 lines', async ({ page }) => {
  const pageTexts = readPageTexts(await printInvoice(page, { lines: createLines(120) }));

  expect(pageTexts.length).toBeGreaterThan(3);
  expect(pageTexts.filter((text) => !text.includes('Description Qty Unit price'))).toEqual([]);
});

test('no row splits across pages', async ({ page }) => {
  const lines = Array.from({ length: 40 }, () =>
    createLine(`START ${'long text '.repeat(18)} END`),
  );

  const pageTexts = readPageTexts(await printInvoice(page, { lines }));

  const countPerPage = (word) => pageTexts.map((text) => text.split(word).length);
  expect(countPerPage('START')).toEqual(countPerPage('END'));
});

// These counts lie on both sides of the one at which the totals move to a second page.
for (const lineCount of [12, 13, 14]) {
  test(`the last page of ${lineCount} lines is not blank`, async ({ page }) => {
    const pageTexts = readPageTexts(await printInvoice(page, { lines: createLines(lineCount) }));

    expect(pageTexts.at(-1)).toContain('Total (USD)');
  });
}
