import SearchableMap from 'minisearch/SearchableMap';
import type { Food } from './food';
import { collapseDoubleLetters, getTerm, splitTerms, splitWords } from './terms';

/** A food's name or one of its aliases. */
export interface IndexedName {
  entry: IndexedFood;
  isAlias: boolean;
  words: string[];
  terms: string[];
  /** The number of terms before the first comma or bracket: 1 for "Milk, whole". */
  mainTermCount: number;
}

export interface IndexedFood {
  food: Food;
  /** The terms of the name and of every alias. */
  terms: Set<string>;
  /** The last term of the main part of each name: "cheese" and "cheddar". */
  headTerms: Set<string>;
}

export interface FoodIndex {
  /** The names that contain each term or word. */
  namesByWord: SearchableMap<IndexedName[]>;
  /** The names by their terms joined without spaces, so that "corn starch" equals "cornstarch". */
  namesByKey: Map<string, IndexedName[]>;
  /** The terms by their spelling without double letters, so that "brocolli" finds "broccoli". */
  termsBySingleLetters: Map<string, string>;
  /** The head terms of all foods. */
  headTerms: Set<string>;
}

export function countMainTerms(label: string): number {
  return splitTerms(label.split(/[,(]/, 1)[0] ?? '').length;
}

function appendName(names: IndexedName[] | undefined, name: IndexedName): IndexedName[] {
  if (!names) return [name];
  names.push(name);
  return names;
}

export function createFoodIndex(foods: readonly Food[]): FoodIndex {
  const namesByWord = new Map<string, IndexedName[]>();
  const namesByKey = new Map<string, IndexedName[]>();
  const headTerms = new Set<string>();

  for (const food of foods) {
    const entry: IndexedFood = { food, terms: new Set(), headTerms: new Set() };
    [food.name, ...food.aliases].forEach((text, position) => {
      const words = splitWords(text);
      if (words.length === 0) return;
      const terms = words.map(getTerm);
      const mainTermCount = /[,(]/.test(text) ? countMainTerms(text) : terms.length;
      const name: IndexedName = { entry, isAlias: position > 0, words, terms, mainTermCount };
      const key = terms.join('');
      namesByKey.set(key, appendName(namesByKey.get(key), name));
      for (const word of new Set([...words, ...terms])) {
        namesByWord.set(word, appendName(namesByWord.get(word), name));
      }
      for (const term of terms) entry.terms.add(term);
      const headTerm = terms[mainTermCount - 1] ?? '';
      entry.headTerms.add(headTerm);
      headTerms.add(headTerm);
    });
  }
  const termsBySingleLetters = new Map(
    [...namesByWord.keys()].map((word) => [collapseDoubleLetters(word), getTerm(word)]),
  );
  return { namesByWord: SearchableMap.from(namesByWord), namesByKey, termsBySingleLetters, headTerms };
}
