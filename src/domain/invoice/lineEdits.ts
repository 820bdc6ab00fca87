import type { InvoiceLine } from './Invoice';

export function removeLine(lines: InvoiceLine[], lineId: string): InvoiceLine[] {
  return lines.filter(({ id }) => id !== lineId);
}

/** Puts `line` at `lineIndex`, in place of any line with the same ID. */
export function insertLine(
  lines: InvoiceLine[],
  line: InvoiceLine,
  lineIndex: number,
): InvoiceLine[] {
  const otherLines = removeLine(lines, line.id);
  return [...otherLines.slice(0, lineIndex), line, ...otherLines.slice(lineIndex)];
}

/** Replaces the line that has the ID of `line`, or else appends `line`. */
export function upsertLine(lines: InvoiceLine[], line: InvoiceLine): InvoiceLine[] {
  const lineIndex = lines.findIndex(({ id }) => id === line.id);
  return insertLine(lines, line, lineIndex === -1 ? lines.length : lineIndex);
}

export function moveLine(lines: InvoiceLine[], lineId: string, offset: -1 | 1): InvoiceLine[] {
  const lineIndex = lines.findIndex(({ id }) => id === lineId);
  const line = lines[lineIndex];
  return line === undefined ? lines : insertLine(lines, line, Math.max(0, lineIndex + offset));
}
