export interface PageSize {
  name: 'A4' | 'Letter';
  widthPoints: number;
  heightPoints: number;
}

export const PAGE_MARGIN_POINTS = 44;

const A4: PageSize = { name: 'A4', widthPoints: 595, heightPoints: 842 };
const LETTER: PageSize = { name: 'Letter', widthPoints: 612, heightPoints: 792 };

/** The regions whose CLDR `paperSize` is US-Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSize(regionCode: string | null): PageSize {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}
