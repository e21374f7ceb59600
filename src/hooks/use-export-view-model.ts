import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import type { Dog } from '@/lib/billing/dog';
import type { DateRange } from '@/lib/billing/local-date';
import { getPaperSize } from '@/lib/export/file-exporter';
import { getStatementFileName } from '@/lib/export/file-name';
import { buildStatement, type Statement } from '@/lib/export/statement';
import { buildStatementHtml } from '@/lib/export/statement-html';
import { buildWalksCsv } from '@/lib/export/walks-csv';
import { getPeriodReport } from '@/lib/queries/period-report';
import { useDatabaseQuery, type Loadable } from './use-database-query';
import { useExclusiveTask } from './use-exclusive-task';
import { useFormatters } from './use-formatters';
import { useSession, useSettings } from './use-session';

/** Each format is named by its file extension. */
export type ExportFormat = 'pdf' | 'png' | 'csv';

interface ExportViewModel {
  dogs: Dog[];
  statement: Statement;
  format: ExportFormat;
  /** Attached to the image preview, which is the view that the `png` format captures. */
  imageRef: RefObject<View | null>;
  isSharing: boolean;
  errorMessage: string | null;
  selectFormat(format: ExportFormat): void;
  selectScope(dogId: string | null): void;
  share(): void;
}

export function useExportViewModel(period: DateRange): Loadable<ExportViewModel> {
  const { t } = useTranslation();
  const { fileExporter, region } = useSession().services;
  const { currency } = useSettings();
  const formatters = useFormatters();
  const query = useDatabaseQuery(getPeriodReport, period);
  const [format, selectFormat] = useState<ExportFormat>('pdf');
  const [dogId, selectScope] = useState<string | null>(null);
  const imageRef = useRef<View>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { isRunning, runTask } = useExclusiveTask(() => setErrorMessage(t('errors.export')));
  if (query.status !== 'ready') return query;

  const statement = buildStatement(query.data, dogId);

  async function shareStatement(): Promise<void> {
    setErrorMessage(null);
    const fileName = getStatementFileName(statement, format, t);
    switch (format) {
      case 'pdf': {
        const html = buildStatementHtml(statement, { ...formatters, t });
        return fileExporter.sharePdf(fileName, html, getPaperSize(region.regionCode));
      }
      case 'png':
        return fileExporter.shareImage(fileName, imageRef);
      case 'csv':
        return fileExporter.shareCsv(fileName, buildWalksCsv(statement.walks, currency));
    }
  }

  return {
    status: 'ready',
    dogs: query.data.dogTotals.map(({ dog }) => dog),
    statement,
    format,
    imageRef,
    isSharing: isRunning,
    errorMessage,
    selectFormat,
    selectScope,
    share: () => runTask(shareStatement),
  };
}
