import moment from 'moment';
import { addDays, LOCAL_DATE_FORMAT, type DateRange, type LocalDate } from './local-date';

/** Returns the period start in the month that is `monthOffset` months after the month of `date`. */
function getPeriodStart(date: LocalDate, monthOffset: number, periodStartDay: number): LocalDate {
  const month = moment.utc(date).startOf('month').add(monthOffset, 'months');
  return month.date(Math.min(periodStartDay, month.daysInMonth())).format(LOCAL_DATE_FORMAT);
}

/** Returns the period that contains `date`, or the one `periodOffset` periods after it. */
export function getBillingPeriod(
  date: LocalDate,
  periodStartDay: number,
  periodOffset = 0,
): DateRange {
  const startsInPreviousMonth = date < getPeriodStart(date, 0, periodStartDay);
  const monthOffset = periodOffset - (startsInPreviousMonth ? 1 : 0);
  return {
    start: getPeriodStart(date, monthOffset, periodStartDay),
    end: addDays(getPeriodStart(date, monthOffset + 1, periodStartDay), -1),
  };
}
