import Fuse from 'fuse.js';
import type { Food } from '../../domain/foods/food';

export type SearchFunction = (query: string) => Food[];

/** Creates the Fuse.js search that the speed and accuracy targets are measured against. */
export function createFuseSearch(foods: readonly Food[]): SearchFunction {
  const fuse = new Fuse(foods, { keys: ['name', 'aliases'], threshold: 0.4, ignoreDiacritics: true });
  return (query) => fuse.search(query, { limit: 50 }).map(({ item }) => item);
}
