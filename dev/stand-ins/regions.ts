import type { Region } from '@/lib/services';
import type { PreviewParameters } from '../parameters';

export const REGIONS: Record<PreviewParameters['region'], Region> = {
  GB: {
    languageTag: 'en-GB',
    regionCode: 'GB',
    currency: 'GBP',
    weekStart: 'mon',
    decimalSeparator: '.',
  },
  US: {
    languageTag: 'en-US',
    regionCode: 'US',
    currency: 'USD',
    weekStart: 'sun',
    decimalSeparator: '.',
  },
  DE: {
    languageTag: 'de-DE',
    regionCode: 'DE',
    currency: 'EUR',
    weekStart: 'mon',
    decimalSeparator: ',',
  },
  JP: {
    languageTag: 'ja-JP',
    regionCode: 'JP',
    currency: 'JPY',
    weekStart: 'sun',
    decimalSeparator: '.',
  },
};
