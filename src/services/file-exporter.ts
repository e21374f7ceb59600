import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { PAGE_MARGIN_POINTS, type FileExporter, type PaperSize } from '@/lib/export/file-exporter';

const PAPER_POINTS: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** expo-print writes here, and leaves a partial file when it fails. */
function getPrintDirectory(): Directory {
  return new Directory(Paths.cache, 'Print');
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** iOS ignores `@page` margins and Android ignores the `margins` option, so each gets only its own. */
function getPrintOptions(html: string, paperSize: PaperSize): FilePrintOptions {
  const margin = PAGE_MARGIN_POINTS;
  const size = PAPER_POINTS[paperSize];
  if (Platform.OS === 'ios') {
    return { ...size, html, margins: { top: margin, right: margin, bottom: margin, left: margin } };
  }
  const pageStyle = `<style>@page { margin: ${margin}pt; }</style>`;
  // Without `textZoom`, the WebView would scale the statement by the phone's text size.
  return { ...size, html: html.replace('</head>', `${pageStyle}</head>`), textZoom: 100 };
}

/** Names a complete `temporaryFile` and shares it, so that no partial file ever has `fileName`. */
async function shareFile(temporaryFile: File, fileName: string, mimeType: string): Promise<void> {
  try {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    await temporaryFile.move(new File(directory, fileName), { overwrite: true });
    await shareAsync(temporaryFile.uri, { mimeType });
  } catch (error) {
    // `move` updates the object's URI, so this deletes the file at either location.
    deleteIfPresent(temporaryFile);
    throw error;
  }
}

/** Runs at launch and not after sharing, when the receiving app may still be reading the file. */
export async function deleteOldExports(): Promise<void> {
  deleteIfPresent(getExportDirectory());
  deleteIfPresent(getPrintDirectory());
}

export const fileExporter: FileExporter = {
  async shareCsv(fileName, text) {
    const temporaryFile = new File(Paths.cache, 'export.tmp');
    try {
      // Bytes reach the file unchanged, while a native string conversion may drop the byte-order mark.
      temporaryFile.write(new TextEncoder().encode(text));
    } catch (error) {
      deleteIfPresent(temporaryFile);
      throw error;
    }
    await shareFile(temporaryFile, fileName, 'text/csv');
  },

  async sharePdf(fileName, html, paperSize) {
    try {
      const { uri } = await printToFileAsync(getPrintOptions(html, paperSize));
      await shareFile(new File(uri), fileName, 'application/pdf');
    } finally {
      deleteIfPresent(getPrintDirectory());
    }
  },

  async shareImage(fileName, viewRef) {
    // The default iOS renderer returns a blank image for a view that is taller than the screen.
    const path = await captureRef(viewRef, { format: 'png', useRenderInContext: true });
    // iOS returns a bare path, and Android a file URI.
    const uri = path.startsWith('file://') ? path : `file://${path}`;
    await shareFile(new File(uri), fileName, 'image/png');
  },
};
