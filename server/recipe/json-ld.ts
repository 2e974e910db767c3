import { cleanRecipeFields, hasIngredients, MAX_INGREDIENT_COUNT, type RecipeFields } from './recipe-fields';
import { splitLines } from './text';

const MAX_SEARCH_DEPTH = 6;
const MAX_RECIPE_COUNT = 10;
const RECIPE_TYPE_PATTERN = /(?:^|[/:])recipe$/i;

type JsonObject = Record<string, unknown>;

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

/** Accepts the common defects: raw line breaks in strings, trailing commas and a final semicolon. */
function parseLenientJson(json: string): unknown {
  const repairedJson = json
    .trim()
    .replace(/;$/, '')
    .replace(/[\t\r\n]/g, ' ')
    .replace(/, *(?=[}\]])/g, '');
  try {
    return JSON.parse(repairedJson);
  } catch {
    return undefined;
  }
}

/** Flattens the Text, ItemList, PropertyValue and QuantitativeValue forms that schema.org allows. */
function listTexts(value: unknown, depth = 0): string[] {
  if (typeof value === 'string' || typeof value === 'number') return [String(value)];
  if (!isJsonObject(value) || depth > MAX_SEARCH_DEPTH) return [];
  const children = Array.isArray(value) ? value : (value.itemListElement ?? value.item);
  if (Array.isArray(children)) {
    return children.slice(0, MAX_INGREDIENT_COUNT).flatMap((child) => listTexts(child, depth + 1));
  }
  if (children !== undefined) return listTexts(children, depth + 1);
  const parts = [value.value ?? value.minValue, value.unitText, value.name ?? value.text];
  return [listTexts(parts, depth + 1).join(' ')];
}

function listIngredients(value: unknown): string[] {
  const texts = listTexts(value);
  return texts.length === 1 ? texts.flatMap(splitLines) : texts;
}

function isRecipeNode(node: JsonObject): boolean {
  return [node['@type']].flat().some((type) => typeof type === 'string' && RECIPE_TYPE_PATTERN.test(type));
}

function findRecipeNodes(value: unknown, depth = 0): JsonObject[] {
  if (!isJsonObject(value) || depth > MAX_SEARCH_DEPTH) return [];
  if (isRecipeNode(value)) return [value];
  return Object.values(value).flatMap((child) => findRecipeNodes(child, depth + 1));
}

function readRecipeNode(node: JsonObject): RecipeFields {
  return cleanRecipeFields({
    names: listTexts(node.name),
    ingredients: listIngredients(node.recipeIngredient ?? node.ingredients),
    yields: listTexts(node.recipeYield ?? node.yield),
  });
}

/** Reads the first Recipe node with ingredients in a JSON-LD block, or else its first Recipe node. */
export function readJsonLdRecipe(json: string): RecipeFields | undefined {
  if (!/recipe"/i.test(json)) return undefined;
  const recipes = findRecipeNodes(parseLenientJson(json)).slice(0, MAX_RECIPE_COUNT).map(readRecipeNode);
  return recipes.find(hasIngredients) ?? recipes[0];
}
