import { BackupError } from './backup-error';
import type { CollectionName, FilePage } from './records';

/** Returns a function that rejects a page with a duplicate key, or a reference to no earlier record. */
export function createIntegrityCheck(): (page: FilePage) => void {
  const keys = new Set<string>();

  function addKey(scope: CollectionName | 'mealItems' | 'doses', id: string): void {
    const key = `${scope}/${id}`;
    if (keys.has(key)) throw new BackupError('corrupt', `${key} occurs twice`);
    keys.add(key);
  }

  function requireKey(scope: CollectionName, id: string): void {
    if (!keys.has(`${scope}/${id}`)) throw new BackupError('corrupt', `${scope}/${id} does not exist`);
  }

  return ({ collection, records }) => {
    switch (collection) {
      case 'settings':
        return records.forEach(() => addKey(collection, 'values'));
      case 'budgets':
        return records.forEach(({ subgroup }) => addKey(collection, subgroup));
      case 'storedFoods':
        return records.forEach(({ food }) => addKey(collection, food.id));
      case 'pinnedFoods':
        return records.forEach(({ foodId }) => addKey(collection, foodId));
      case 'challengeDays':
        return records.forEach(({ id, challengeId }) => {
          addKey(collection, id);
          requireKey('challenges', challengeId);
        });
      case 'meals':
        return records.forEach(({ id, items, challengeDayId }) => {
          addKey(collection, id);
          for (const item of items) addKey('mealItems', item.id);
          if (challengeDayId === null) return;
          requireKey('challengeDays', challengeDayId);
          addKey('doses', challengeDayId);
        });
      default:
        return records.forEach(({ id }) => addKey(collection, id));
    }
  };
}
