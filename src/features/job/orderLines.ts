import type { OrderLine } from '../../redux/api';

export type PriceChange = { menuItemId: string; name: string; oldPrice: number; newPrice: number };

export function countItems(lines: OrderLine[]): number {
  return lines.reduce((count, line) => count + line.qty, 0);
}

export function calculateSubtotal(lines: OrderLine[]): number {
  return lines.reduce((subtotal, line) => subtotal + line.priceSnapshot * line.qty, 0);
}

/** Lists the lines whose unit price in `quotedLines` differs from the one in `shownLines`. */
export function findPriceChanges(shownLines: OrderLine[], quotedLines: OrderLine[]): PriceChange[] {
  return quotedLines.flatMap(({ menuItemId, nameSnapshot: name, priceSnapshot: newPrice }) => {
    const oldPrice = shownLines.find((line) => line.menuItemId === menuItemId)?.priceSnapshot;
    return oldPrice === undefined || oldPrice === newPrice
      ? []
      : [{ menuItemId, name, oldPrice, newPrice }];
  });
}
