/**
 * The statement's stylesheet. It sets no page size or margin, which each platform applies in its
 * own way. Days and walks are blocks, because WebKit does not keep a table row on one page.
 */
export const STATEMENT_STYLES = `
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    margin: 0; color: #151A17; background: #FFFFFF;
    font: 12px/17px Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif;
    font-variant-numeric: tabular-nums; overflow-wrap: anywhere;
  }
  header { display: flex; justify-content: space-between; gap: 24px; margin-bottom: 16px; }
  h1 { margin: 0 0 2px; font-size: 25px; line-height: 30px; letter-spacing: -0.5px; }
  p { margin: 0; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  th, td { padding: 0; text-align: left; }
  .muted, .pending .price, .skipped .price { color: #5C645F; }
  .owed { flex: none; text-align: right; }
  .owed strong { font-size: 25px; line-height: 30px; letter-spacing: -0.5px; color: #17693F; }
  .columns { color: #5C645F; font-size: 10.5px; font-weight: 600; border-bottom: 1.5px solid #151A17; }
  .day { border-bottom: 1px solid #E4E3DD; }
  .day, .row, .totals { break-inside: avoid; page-break-inside: avoid; }
  .cells { display: flex; gap: 10px; padding: 4px 0; }
  .cells > * { flex: none; }
  .date { width: 76px; font-weight: 600; }
  .dog { width: 104px; display: flex; gap: 6px; }
  .slot { width: 30px; }
  .status { width: 66px; }
  .cells > .note { flex: 1; min-width: 0; white-space: pre-wrap; }
  .price { min-width: 56px; text-align: right; white-space: nowrap; }
  .skipped .price { text-decoration: line-through; }
  .dot { flex: none; width: 8px; height: 8px; margin-top: 4px; border-radius: 4px; }
  .marker {
    display: inline-block; margin-right: 5px; padding: 0 7px; border-radius: 8px;
    font-size: 9.5px; line-height: 15px; font-weight: 600; color: #5C645F; background: #ECEBE5;
  }
  .marker.backfill { color: #845000; background: #FCEFD6; }
  .empty { padding: 32px 0; text-align: center; border-bottom: 1px solid #E4E3DD; }
  .totals { padding-top: 24px; }
  .totals th, .totals td { padding: 5px 0; text-align: right; }
  .totals tr > :first-child { width: 34%; text-align: left; }
  .totals tbody tr { border-bottom: 1px solid #E4E3DD; }
  .totals .grand-total { font-size: 14px; font-weight: 700; border-bottom: 0; }
  footer { margin-top: 14px; font-size: 10.5px; }
`;
