import { buildTestDog, buildTestWalk } from '@test/builders';
import { compareInvoice, listInvoiceLines } from './invoice-check';
import { attachDogs } from './walk';

const dog = buildTestDog();
const walks = attachDogs(
  [
    buildTestWalk({ date: '2027-01-11', status: 'confirmed', price: 750 }),
    buildTestWalk({ date: '2027-01-12', status: 'confirmed', price: 1500 }),
    buildTestWalk({ date: '2027-01-13', status: 'confirmed', price: 1500 }),
    buildTestWalk({ date: '2027-01-14', status: 'skipped', price: 1500 }),
    buildTestWalk({ date: '2027-01-15', status: 'pending', price: 1500 }),
    buildTestWalk({ date: '2027-01-18', status: 'pending', price: 1000 }),
    buildTestWalk({ date: '2027-01-19', status: 'skipped', price: 0 }),
  ],
  [dog],
);
const CONFIRMED_TOTAL = 3750;

function listCandidateDates(invoiceTotal: number): string[] {
  return compareInvoice(walks, invoiceTotal).candidateWalks.map((walk) => walk.date);
}

test('invoice lines group the confirmed walks by price, highest first', () => {
  expect(listInvoiceLines([dog], walks)).toEqual([
    { dog, price: 1500, count: 2, amount: 3000 },
    { dog, price: 750, count: 1, amount: 750 },
  ]);
});

test('a matching invoice has no difference and no candidates', () => {
  expect(compareInvoice(walks, CONFIRMED_TOTAL)).toEqual({
    difference: 0,
    candidateWalks: [],
    isExplainedByAllPending: false,
  });
});

test('a higher invoice is explained by skipped and pending walks of that price', () => {
  expect(listCandidateDates(CONFIRMED_TOTAL + 1500)).toEqual(['2027-01-14', '2027-01-15']);
});

test('a higher invoice is explained by all pending walks together', () => {
  expect(compareInvoice(walks, CONFIRMED_TOTAL + 2500).isExplainedByAllPending).toBe(true);
});

test('a lower invoice is explained by confirmed walks of that price', () => {
  expect(listCandidateDates(CONFIRMED_TOTAL - 1500)).toEqual(['2027-01-12', '2027-01-13']);
});

test('a difference that equals no price has no candidates', () => {
  expect(listCandidateDates(CONFIRMED_TOTAL + 1)).toEqual([]);
});

test('an invoice that ignores an override is explained by that walk', () => {
  const overridden = attachDogs(
    [buildTestWalk({ status: 'confirmed', price: 650, priceOverridden: true })],
    [dog],
  );

  expect(compareInvoice(overridden, dog.regularRate).candidateWalks).toEqual(overridden);
});
