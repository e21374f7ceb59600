// The summary card keeps these colors in both themes.
const SUMMARY_COLORS = {
  summary: '#123D2B',
  summaryText: '#FFFFFF',
  summarySecondaryText: '#B5D3C1',
  summaryTrack: '#3A5F4F',
  summaryConfirmed: '#6AD79F',
  summaryPending: '#FFC866',
};

export const LIGHT_PALETTE = {
  ...SUMMARY_COLORS,
  background: '#F4F3EF',
  sheet: '#F4F3EF',
  card: '#FFFFFF',
  control: '#ECEBE5',
  selectedControl: '#FFFFFF',
  controlOutline: '#868D88',
  separator: '#E4E3DD',
  text: '#151A17',
  secondaryText: '#5C645F',
  accent: '#17693F',
  textOnAccent: '#FFFFFF',
  accentTint: '#E1F0E6',
  selection: 'rgba(23, 105, 63, 0.45)',
  pending: '#845000',
  pendingTint: '#FCEFD6',
  destructive: '#BE2F29',
  destructiveTint: '#FCE9E7',
  toast: '#1D2420',
  scrim: 'rgba(12, 15, 13, 0.45)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...SUMMARY_COLORS,
  background: '#0C0F0D',
  sheet: '#101412',
  card: '#1A1E1B',
  control: '#2A302C',
  selectedControl: '#4A524D',
  controlOutline: '#79827C',
  separator: '#2E3430',
  text: '#F2F4F1',
  secondaryText: '#A2ABA4',
  accent: '#6AD79F',
  textOnAccent: '#06281A',
  accentTint: '#173527',
  selection: 'rgba(106, 215, 159, 0.45)',
  pending: '#FFC866',
  pendingTint: '#3A2E14',
  destructive: '#FF8A80',
  destructiveTint: '#3D1F1C',
  toast: '#333A35',
  scrim: 'rgba(0, 0, 0, 0.72)',
};
