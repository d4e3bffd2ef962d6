import { en } from '../en';
import { es } from '../es';

/** Replaces each message with the sorted set of its placeholders. */
function extractPlaceholders(node: object | string): object {
  if (typeof node === 'string') return [...new Set(node.match(/\{\{\w+\}\}/g))].sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, extractPlaceholders(child)]),
  );
}

it('has the same keys and placeholders in Spanish as in English', () => {
  expect(extractPlaceholders(es)).toEqual(extractPlaceholders(en));
});
