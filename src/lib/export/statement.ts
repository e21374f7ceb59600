import type { Dog } from '../billing/dog';
import { sumDogTotals } from '../billing/period-totals';
import type { PeriodReport } from '../queries/period-report';

/** The content of an export. Every format renders this one value, so their totals agree. */
export interface Statement extends PeriodReport {
  /** Null when the statement covers all dogs. */
  dog: Dog | null;
}

/** Narrows `report` to the dog with `dogId`, or else to the dogs that have a walk in the period. */
export function buildStatement(report: PeriodReport, dogId: string | null): Statement {
  const dog = report.dogTotals.find((totals) => totals.dog.id === dogId)?.dog ?? null;
  const walks = dog ? report.walks.filter((walk) => walk.dogId === dog.id) : report.walks;
  const dogTotals = report.dogTotals.filter(
    (totals) => totals.dog === dog || walks.some((walk) => walk.dogId === totals.dog.id),
  );
  return { ...report, dog, walks, dogTotals, grandTotals: sumDogTotals(dogTotals) };
}
