import type { ImportedRecipe } from '../../domain/api/recipe';
import { readJsonLdRecipe } from './json-ld';
import { hasAmount, hasUnit } from './line-kinds';
import { readMicrodataRecipe } from './microdata';
import { listLines } from './page-lines';
import { createPageParser, type PageElement } from './page-parser';
import { findPlainIngredients } from './plain-list';
import { findPlainYield } from './plain-yield';
import { cleanRecipeFields, hasIngredients, type RecipeFields } from './recipe-fields';
import { parseServings } from './yield';

interface RecipeExtractor {
  /** Takes the next chunk of the page. */
  write(html: string): void;
  /** Returns null when the page has no recipe. */
  end(): ImportedRecipe | null;
}

function readVisibleRecipe(root: PageElement): RecipeFields {
  const lines = listLines(root);
  const titleLine = lines.find(({ selector }) => selector.startsWith('h1.'));
  return cleanRecipeFields({
    names: [titleLine?.text ?? ''],
    ingredients: findPlainIngredients(lines),
    yields: [findPlainYield(lines) ?? ''],
  });
}

function getComparisonKey(ingredient: string): string {
  return ingredient
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** True when the markup omits the line breaks, the amounts or a part of the list that the page shows. */
function isMarkupIncomplete(markedUp: readonly string[], visible: readonly string[]): boolean {
  const visibleKeys = visible.map(getComparisonKey);
  const markedUpKeys = markedUp.map(getComparisonKey);
  if (markedUp.length === 1) return visibleKeys.filter((key) => markedUpKeys[0]?.includes(key)).length > 1;

  if (!markedUp.some(hasAmount) && visible.length === markedUp.length) {
    return markedUpKeys.every((key, index) => visibleKeys[index]?.includes(key));
  }

  const extraLines = visible.filter((text) => !markedUpKeys.includes(getComparisonKey(text)));
  // A list of twice the length is the same list in a second system of units.
  return (
    markedUpKeys.every((key) => visibleKeys.includes(key)) &&
    extraLines.filter(hasUnit).length > 1 &&
    visible.length < 2 * markedUp.length
  );
}

/** Prefers JSON-LD, then microdata, then the visible text. */
function combineSources(jsonLd: RecipeFields | undefined, root: PageElement): ImportedRecipe | null {
  const isJsonLdSufficient = jsonLd !== undefined && hasIngredients(jsonLd) && jsonLd.yields.length > 0;
  const markupSources = isJsonLdSufficient ? [jsonLd] : [jsonLd ?? [], readMicrodataRecipe(root)].flat();
  const visible = readVisibleRecipe(root);
  const markedUp = markupSources.find(hasIngredients)?.ingredients;
  const ingredients =
    markedUp === undefined || isMarkupIncomplete(markedUp, visible.ingredients)
      ? visible.ingredients
      : markedUp;
  if (ingredients.length === 0) return null;

  const sources = [...markupSources, visible];
  const yields = sources.find((source) => source.yields.length > 0)?.yields ?? [];
  return {
    ingredients,
    servings: parseServings(yields),
    name: sources.flatMap(({ names }) => names)[0],
    yieldText: yields.at(-1),
  };
}

/** Creates an extractor that takes a page in chunks, so that the caller can yield between them. */
export function createRecipeExtractor(): RecipeExtractor {
  let jsonLd: RecipeFields | undefined;
  const parser = createPageParser((json) => {
    if (jsonLd === undefined || !hasIngredients(jsonLd)) jsonLd = readJsonLdRecipe(json) ?? jsonLd;
  });
  return {
    write: parser.write,
    end() {
      parser.end();
      return combineSources(jsonLd, parser.root);
    },
  };
}

/** Returns null when the page has no recipe. */
export function extractRecipe(html: string): ImportedRecipe | null {
  const extractor = createRecipeExtractor();
  extractor.write(html);
  return extractor.end();
}
