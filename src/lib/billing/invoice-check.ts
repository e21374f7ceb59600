import type { Dog } from './dog';
import type { Amount } from './money';
import { sumPrices, sumPricesByStatus, type Subtotal } from './period-totals';
import { getRate, type WalkWithDog } from './walk';

export interface InvoiceLine extends Subtotal {
  dog: Dog;
  price: Amount;
}

export interface InvoiceComparison {
  /** The invoice total minus the confirmed total. */
  difference: Amount;
  /** The walks that would each, alone, explain exactly `difference`. */
  candidateWalks: WalkWithDog[];
  /** Whether two or more pending walks, all together, explain exactly `difference`. */
  isExplainedByAllPending: boolean;
}

/** Groups the confirmed walks by dog and price, in the order of `dogs`, highest price first. */
export function listInvoiceLines(dogs: Dog[], walks: WalkWithDog[]): InvoiceLine[] {
  return dogs.flatMap((dog) => {
    const dogWalks = walks.filter((walk) => walk.dogId === dog.id && walk.status === 'confirmed');
    const prices = [...new Set(dogWalks.map((walk) => walk.price))].sort((a, b) => b - a);
    return prices.map((price) => ({
      dog,
      price,
      ...sumPrices(dogWalks.filter((walk) => walk.price === price)),
    }));
  });
}

/** Returns whether billing `walk` at its dog's rate, and not its override, causes `difference`. */
export function isBilledAtRate(walk: WalkWithDog, difference: Amount): boolean {
  const isConfirmedOverride = walk.status === 'confirmed' && walk.priceOverridden;
  return isConfirmedOverride && getRate(walk.dog, walk.slot) - walk.price === difference;
}

/** The walker may have billed a walk that is not confirmed, or left out one that is. */
function isCandidate(walk: WalkWithDog, difference: Amount): boolean {
  const differenceIfDisputed = walk.status === 'confirmed' ? -walk.price : walk.price;
  return difference === differenceIfDisputed || isBilledAtRate(walk, difference);
}

export function compareInvoice(walks: WalkWithDog[], invoiceTotal: Amount): InvoiceComparison {
  const difference = invoiceTotal - sumPricesByStatus(walks, 'confirmed').amount;
  const pending = sumPricesByStatus(walks, 'pending');
  const candidateWalks = walks.filter((walk) => difference !== 0 && isCandidate(walk, difference));
  return {
    difference,
    candidateWalks,
    isExplainedByAllPending: difference > 0 && pending.count > 1 && pending.amount === difference,
  };
}
