export interface ReportRow {
  label: string;
  value: string;
}

export interface ReportTable {
  title: string;
  columnTitles: string[];
  rows: string[][];
}

/** A calculation as translated, formatted text: the content of Share and PDF. */
export interface Report {
  title: string;
  inputs: ReportRow[];
  /** The first row is the headline result. */
  results: [ReportRow, ...ReportRow[]];
  /** `label` describes a step and `value` is its formula with the inputs filled in. */
  steps?: ReportRow[];
  /** Printed in the PDF only. */
  table?: ReportTable;
  /** A closing paragraph, printed in the PDF only. */
  note?: { title: string; text: string };
}
