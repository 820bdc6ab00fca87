import { createInvoiceSnapshot } from '../src/domain/invoice/createInvoiceSnapshot';
import type {
  InvoiceContent,
  InvoiceLine,
  IssuedInvoice,
  Party,
} from '../src/domain/invoice/Invoice';

/** The instant of `FakeClock`, in the zone and region of `US_DEVICE_LOCALE`. */
export const SAMPLE_TIME = {
  timestamp: Date.parse('2027-01-08T14:41:00Z'),
  timeZone: 'America/New_York',
  regionCode: 'US',
};

let sampleIdCount = 0;

function createSampleId(): string {
  sampleIdCount += 1;
  return `sample${sampleIdCount}`;
}

export function createParty(name: string, address = '', taxNumber = ''): Party {
  return { name, address, taxNumber };
}

export function createLine(
  description: string,
  quantity = '1',
  unitPrice = '10',
  taxPercent = '15',
): InvoiceLine {
  return {
    id: createSampleId(),
    description,
    quantity,
    unitPrice,
    taxPercent,
    discountPercent: '0',
  };
}

export function createLines(lineCount: number): InvoiceLine[] {
  return Array.from({ length: lineCount }, (_, index) => createLine(`Part ${index + 1}`));
}

/** Without `changes`, the subtotal is 5080.00, the tax 762.00 and the total 5842.00. */
export function createSampleContent(changes: Partial<InvoiceContent> = {}): InvoiceContent {
  return {
    seller: createParty('Cedar Workshop', '12 Mill Lane', '000000000'),
    client: createParty('Harbour Café', '4 Quay Street'),
    lines: [createLine('Oak stool', '50', '100'), createLine('Delivery', '1', '80')],
    currency: 'USD',
    pricesIncludeTax: false,
    wordsLanguage: 'en',
    secondWordsLanguage: null,
    dueDate: null,
    notes: '',
    ...changes,
  };
}

/** Returns an issued invoice that is in no database. */
export function createIssuedInvoice(changes: Partial<InvoiceContent> = {}): IssuedInvoice {
  const content = createSampleContent(changes);
  const issueDate = '2027-01-08';
  const snapshot = createInvoiceSnapshot(content, {
    issueDate,
    numberFormat: 'dot',
    regionCode: 'GB',
  });
  if (snapshot.status === 'error') {
    throw new Error(`The sample content cannot be issued: ${snapshot.code}`);
  }
  return {
    ...content,
    id: createSampleId(),
    status: 'issued',
    number: 'INV-2027-0002',
    snapshot: snapshot.value,
    issueDate,
    createdAt: SAMPLE_TIME.timestamp,
    updatedAt: SAMPLE_TIME.timestamp,
  };
}
