import { i18n } from '@/i18n';
import { createAmountFormatter } from '@/lib/format/amount-formatter';
import { createDateFormatter } from '@/lib/format/date-formatter';
import { TODAY, UK_REGION } from './builders';

/** The translator and formatters of an owner in the United Kingdom on `TODAY`. */
export const TEXT_CONTEXT = {
  t: i18n.t,
  ...createAmountFormatter(UK_REGION, 'GBP'),
  ...createDateFormatter(UK_REGION, TODAY),
};
