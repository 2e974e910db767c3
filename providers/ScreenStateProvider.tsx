import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { CalendarDate } from '../domain/calendar';
import type { DraftItem, MealDraft } from '../domain/meals/draft';

/** State that several screens share. It is reset when the app returns to first run. */
interface ScreenState {
  /** A past day chosen on Today. It applies only while today is still `selectedOnDate`. */
  daySelection: { date: CalendarDate; selectedOnDate: CalendarDate } | null;
  /** The meal that Meal Review shows. */
  mealDraft: MealDraft | null;
  /** The ingredients of the custom food that is being edited. */
  ingredients: DraftItem[];
}

const ScreenStateContext = createContext<StoreApi<ScreenState> | null>(null);

interface ScreenStateProviderProps {
  initialMealDraft: MealDraft | null;
  children: ReactNode;
}

export function ScreenStateProvider({ initialMealDraft, children }: ScreenStateProviderProps): ReactElement {
  const [store] = useState(() =>
    createStore<ScreenState>(() => ({ daySelection: null, mealDraft: initialMealDraft, ingredients: [] })),
  );
  return <ScreenStateContext value={store}>{children}</ScreenStateContext>;
}

export function useScreenStore(): StoreApi<ScreenState> {
  const store = use(ScreenStateContext);
  if (!store) throw new Error('useScreenStore must be called inside ScreenStateProvider');
  return store;
}

export function useScreenState<Value>(selectValue: (state: ScreenState) => Value): Value {
  return useStore(useScreenStore(), selectValue);
}
