import { listLines } from './page-lines';
import type { PageElement } from './page-parser';
import { cleanRecipeFields, hasIngredients, MAX_INGREDIENT_COUNT, type RecipeFields } from './recipe-fields';

const MAX_RECIPE_COUNT = 10;
const RECIPE_TYPE_PATTERN = /\/recipe\b/i;

/** Finds the outermost elements that match, without entering those that `isBoundary` selects. */
function findElements(
  parent: PageElement,
  isMatch: (element: PageElement) => boolean,
  isBoundary: (element: PageElement) => boolean = () => false,
): PageElement[] {
  const matches: PageElement[] = [];
  function visitChildren({ children }: PageElement): void {
    for (const child of children) {
      if (typeof child === 'string') continue;
      if (isMatch(child)) matches.push(child);
      else if (!isBoundary(child)) visitChildren(child);
    }
  }
  visitChildren(parent);
  return matches;
}

function findProperties(scope: PageElement, namePattern: RegExp): PageElement[] {
  return findElements(
    scope,
    ({ itemprop }) => itemprop !== undefined && namePattern.test(itemprop),
    ({ itemtype }) => itemtype !== undefined && scope.itemtype !== undefined,
  ).slice(0, MAX_INGREDIENT_COUNT);
}

function readLines(element: PageElement): string[] {
  return element.content ? [element.content] : listLines(element).map(({ text }) => text);
}

function readText(element: PageElement): string {
  return readLines(element).join(' ');
}

function readRecipe(scope: PageElement): RecipeFields {
  const ingredientElements = findProperties(scope, /\b(?:recipeIngredients?|ingredients?)\b/i);
  // Some sites mark the whole list instead of each line.
  const isWholeList = ingredientElements.length === 1;
  return cleanRecipeFields({
    names: scope.itemtype === undefined ? [] : findProperties(scope, /\bname\b/).map(readText),
    ingredients: isWholeList ? ingredientElements.flatMap(readLines) : ingredientElements.map(readText),
    yields: findProperties(scope, /\b(?:recipeYield|yield)\b/i).map(readText),
  });
}

/** Reads the first microdata Recipe with ingredients, or else the recipe properties anywhere on the page. */
export function readMicrodataRecipe(root: PageElement): RecipeFields {
  const scopes = findElements(root, ({ itemtype = '' }) => RECIPE_TYPE_PATTERN.test(itemtype));
  return scopes.slice(0, MAX_RECIPE_COUNT).map(readRecipe).find(hasIngredients) ?? readRecipe(root);
}
