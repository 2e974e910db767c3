import { useState } from 'react';

/** Keeps items in the order in which they first appeared, so that a chip does not move between two taps. */
export function useStableOrder<Item extends { id: string }>(items: readonly Item[]): Item[] {
  const [orderedIds, setOrderedIds] = useState<string[]>([]);
  const newIds = items.map(({ id }) => id).filter((id) => !orderedIds.includes(id));
  if (newIds.length > 0) setOrderedIds([...orderedIds, ...newIds]);
  return orderedIds.flatMap((orderedId) => items.find(({ id }) => id === orderedId) ?? []);
}
