import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import type { Totals } from '../billing/period-totals';
import { groupByDate, type WalkWithDog } from '../billing/walk';
import type { AmountFormatter } from '../format/amount-formatter';
import { formatOrdinal, type DateFormatter } from '../format/date-formatter';
import type { Statement } from './statement';
import { STATEMENT_STYLES } from './statement-styles';

type TextContext = AmountFormatter & DateFormatter & { t: TFunction };

// A day with more rows can run over a page, so each of its rows repeats the date.
const MAX_ROWS_ON_ONE_PAGE = 5;

function renderWalk(walk: WalkWithDog, dateText: string, { t, formatAmount }: TextContext): string {
  const markers = [
    walk.priceOverridden && `<span class="marker">${t('statement.override')}</span>`,
    walk.origin === 'backfill' && `<span class="marker backfill">${t('statement.filledIn')}</span>`,
  ];
  return `<div class="row ${walk.status}"><div class="cells">
    <div class="date">${dateText}</div>
    <div class="dog"><span class="dot" style="background: ${escapeHtml(walk.dog.color)}"></span><span>${escapeHtml(walk.dog.name)}</span></div>
    <div class="slot">${formatOrdinal(walk.slot)}</div>
    <div class="status">${t(`walk.status.${walk.status}`)}</div>
    <div class="note">${markers.filter(Boolean).join('')}${escapeHtml(walk.note ?? '')}</div>
    <div class="price">${formatAmount(walk.price)}</div>
  </div></div>`;
}

function renderDays(walks: WalkWithDog[], context: TextContext): string {
  const { t, formatDate } = context;
  if (walks.length === 0) return `<p class="empty muted">${t('statement.empty')}</p>`;

  const days = [...groupByDate(walks)].map(([date, dayWalks]) => {
    const dateText = formatDate(date, 'weekdayShort', 'never');
    const rows = dayWalks.map((walk, index) =>
      renderWalk(
        walk,
        index === 0 || dayWalks.length > MAX_ROWS_ON_ONE_PAGE ? dateText : '',
        context,
      ),
    );
    return `<tr><td><div class="day">${rows.join('')}</div></td></tr>`;
  });
  const headings = (['date', 'dog', 'slot', 'status', 'note', 'price'] as const).map(
    (column) => `<div class="${column}">${t(`statement.column.${column}`)}</div>`,
  );
  // The one-column table exists so that its header repeats on each page.
  return `<table>
    <thead><tr><th><div class="cells columns">${headings.join('')}</div></th></tr></thead>
    <tbody>${days.join('')}</tbody>
  </table>`;
}

function renderTotals(
  { dogTotals, grandTotals }: Statement,
  { t, formatAmount }: TextContext,
): string {
  function renderCells(label: string, { confirmed, pending }: Totals): string {
    const cells = [
      label,
      confirmed.count,
      formatAmount(pending.amount),
      formatAmount(confirmed.amount),
    ];
    return cells.map((cell) => `<td>${escapeHtml(String(cell))}</td>`).join('');
  }
  const headings = (['totals', 'confirmed', 'pending', 'owed'] as const).map(
    (column) => `<th>${t(`statement.column.${column}`)}</th>`,
  );
  return `<div class="totals">
    <table>
      <thead><tr class="columns">${headings.join('')}</tr></thead>
      <tbody>
        ${dogTotals.map((totals) => `<tr>${renderCells(totals.dog.name, totals)}</tr>`).join('')}
        <tr class="grand-total">${renderCells(t('statement.total'), grandTotals)}</tr>
      </tbody>
    </table>
    <footer class="muted">${t('statement.footer')}</footer>
  </div>`;
}

/** Returns the HTML document that becomes the PDF. The owner's names and notes are escaped. */
export function buildStatementHtml(statement: Statement, context: TextContext): string {
  const { t, formatAmount, formatDate, formatDateRange } = context;
  const { period, today, dog, walks, grandTotals } = statement;
  const subtitleParts = [
    formatDateRange(period, 'long', 'always'),
    dog?.name ?? t('export.allDogs'),
    t('statement.asOf', { date: formatDate(today, 'long', 'always') }),
  ];
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no, date=no">
  <title>${t('statement.title')}</title>
  <style>${STATEMENT_STYLES}</style>
</head>
<body>
  <header>
    <div>
      <h1>${t('statement.title')}</h1>
      <p class="muted">${escapeHtml(subtitleParts.join(' · '))}</p>
    </div>
    <div class="owed">
      <p class="muted">${t(period.end < today ? 'totals.totalOwed' : 'figures.owedSoFar')}</p>
      <strong>${formatAmount(grandTotals.confirmed.amount)}</strong>
    </div>
  </header>
  ${renderDays(walks, context)}
  ${renderTotals(statement, context)}
</body>
</html>`;
}
