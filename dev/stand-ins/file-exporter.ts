import { captureRef } from 'react-native-view-shot';
import { PAGE_MARGIN_POINTS, type FileExporter } from '@/lib/export/file-exporter';
import { MARKS } from '../marks';

/** Downloads each export. A browser cannot write a PDF, so it gets the HTML that a phone prints. */
export function createPreviewExporter(isFailing: boolean): FileExporter {
  async function downloadFile(fileName: string, content: Blob): Promise<void> {
    if (isFailing) throw new Error(`Writing ${fileName} failed because export=failing is set`);
    performance.mark(MARKS.fileShared);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(content);
    link.download = fileName;
    link.click();
  }

  return {
    shareCsv: (fileName, text) => downloadFile(fileName, new Blob([text], { type: 'text/csv' })),
    sharePdf(fileName, html, paperSize) {
      const pageStyle = `<style>@page { size: ${paperSize}; margin: ${PAGE_MARGIN_POINTS}pt; }</style>`;
      const page = html.replace('</head>', `${pageStyle}</head>`);
      return downloadFile(`${fileName}.html`, new Blob([page], { type: 'text/html' }));
    },
    async shareImage(fileName, viewRef) {
      const response = await fetch(await captureRef(viewRef, { result: 'data-uri' }));
      return downloadFile(fileName, await response.blob());
    },
  };
}
