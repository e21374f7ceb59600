import type { Dog } from './dog';
import type { Amount } from './money';
import { sumPrices, sumPricesByStatus, type Subtotal } from './period-totals';
import type { WalkWithDog } from './walk';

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

export function compareInvoice(walks: WalkWithDog[], invoiceTotal: Amount): InvoiceComparison {
  const difference = invoiceTotal - sumPricesByStatus(walks, 'confirmed').amount;
  const pending = sumPricesByStatus(walks, 'pending');
  // The walker may have billed a walk that is not confirmed, or left out one that is.
  const candidateWalks = walks.filter(
    (walk) =>
      walk.price > 0 && difference === (walk.status === 'confirmed' ? -walk.price : walk.price),
  );
  return {
    difference,
    candidateWalks,
    isExplainedByAllPending: difference > 0 && pending.count > 1 && pending.amount === difference,
  };
}
