import type { QueryKey } from '@tanstack/react-query';

/** Every query of the diary database starts with this key, and every write invalidates all of them. */
export const DIARY_KEY = ['diary'];

function createKeyBuilder(...prefix: string[]): (...parameters: unknown[]) => QueryKey {
  return (...parameters) => [...prefix, ...parameters];
}

export const queryKeys = {
  settings: createKeyBuilder(...DIARY_KEY, 'settings'),
  limits: createKeyBuilder(...DIARY_KEY, 'limits'),
  day: createKeyBuilder(...DIARY_KEY, 'day'),
  weekSymptoms: createKeyBuilder(...DIARY_KEY, 'weekSymptoms'),
  meal: createKeyBuilder(...DIARY_KEY, 'meal'),
  foodHistory: createKeyBuilder(...DIARY_KEY, 'foodHistory'),
  food: createKeyBuilder(...DIARY_KEY, 'food'),
  queuedMeals: createKeyBuilder(...DIARY_KEY, 'queuedMeals'),
  symptom: createKeyBuilder(...DIARY_KEY, 'symptom'),
  customFoods: createKeyBuilder(...DIARY_KEY, 'customFoods'),
  storedFood: createKeyBuilder(...DIARY_KEY, 'storedFood'),
  protocol: createKeyBuilder(...DIARY_KEY, 'protocol'),
  patterns: createKeyBuilder(...DIARY_KEY, 'patterns'),
  backup: createKeyBuilder(...DIARY_KEY, 'backup'),
  initialMealDraft: createKeyBuilder('initialMealDraft'),
  isOnline: createKeyBuilder('isOnline'),
  health: createKeyBuilder('health'),
  reminders: createKeyBuilder('reminders'),
  capture: createKeyBuilder('capture'),
};
