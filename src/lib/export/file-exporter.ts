export type PaperSize = 'a4' | 'letter';

/** A React ref to a mounted view. */
export interface ViewRef {
  current: unknown;
}

/**
 * Each `share` method writes a file and opens the share sheet. It resolves when the sheet closes,
 * whether or not the owner shared the file. When it rejects, no file remains.
 */
export interface FileExporter {
  shareCsv(fileName: string, text: string): Promise<void>;
  sharePdf(fileName: string, html: string, paperSize: PaperSize): Promise<void>;
  shareImage(fileName: string, viewRef: ViewRef): Promise<void>;
}

export const PAGE_MARGIN_POINTS = 42;

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'SV', 'VE'];

export function getPaperSize(regionCode: string): PaperSize {
  return LETTER_REGIONS.includes(regionCode) ? 'letter' : 'a4';
}
