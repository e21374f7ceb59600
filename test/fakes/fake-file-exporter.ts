import type { FileExporter, ViewRef } from '@/lib/export/file-exporter';

interface SharedFile {
  fileName: string;
  text?: string;
  viewRef?: ViewRef;
}

export interface FakeFileExporter extends FileExporter {
  sharedFiles: SharedFile[];
  /** Runs before each file is recorded, and can delay it or throw. */
  beforeShare(): void | Promise<void>;
}

export function createFakeFileExporter(): FakeFileExporter {
  async function recordFile(file: SharedFile): Promise<void> {
    await exporter.beforeShare();
    exporter.sharedFiles.push(file);
  }
  const exporter: FakeFileExporter = {
    sharedFiles: [],
    beforeShare: () => undefined,
    shareCsv: (fileName, text) => recordFile({ fileName, text }),
    sharePdf: (fileName, text) => recordFile({ fileName, text }),
    shareImage: (fileName, viewRef) => recordFile({ fileName, viewRef }),
  };
  return exporter;
}
