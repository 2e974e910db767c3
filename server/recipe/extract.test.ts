import * as fc from 'fast-check';
import { recipeResponseSchema } from '../../domain/api/recipe';
import { createRecipeExtractor, extractRecipe } from './extract';

const INGREDIENTS = ['2 1/2 cups milk', '1½ onions', '200 g rice', '1 tbsp oil', 'Salt'];
const RECIPE = { '@type': 'Recipe', name: 'Rice bake', recipeIngredient: INGREDIENTS, recipeYield: 4 };
const METHOD = '<h2>Method</h2><ol><li>Heat 1 tbsp oil.</li><li>Add 200 g rice.</li></ol>';

function createScript(data) {
  return `<script type="application/ld+json">${typeof data === 'string' ? data : JSON.stringify(data)}</script>`;
}

function createList(lines, attributes = '') {
  return `<ul>${lines.map((line) => `<li ${attributes}>${line}</li>`).join('\n')}</ul>`;
}

function extractIngredients(recipeIngredient, body = '') {
  return extractRecipe(createScript({ ...RECIPE, recipeIngredient }) + body).ingredients;
}

describe('JSON-LD', () => {
  test('gives the name, ingredients and yield', () => {
    expect(extractRecipe(createScript(RECIPE))).toEqual({
      name: 'Rice bake',
      ingredients: INGREDIENTS,
      servings: 4,
      yieldText: '4',
    });
  });

  test.each([
    ['a graph', createScript({ '@graph': [{ '@type': 'WebPage' }, RECIPE] })],
    ['an array', createScript([RECIPE])],
    ['a review', createScript({ '@type': 'Review', itemReviewed: RECIPE })],
    ['a node with two types', createScript({ ...RECIPE, '@type': ['Recipe', 'NewsArticle'] })],
    ['a node with the older property name', createScript({ '@type': 'Recipe', ingredients: INGREDIENTS })],
    [
      'a script with an unquoted type',
      createScript(RECIPE).replace('"application/ld+json"', 'application/ld+json'),
    ],
    ['a script after an invalid one', createScript('{"@type":"Recipe"') + createScript(RECIPE)],
    ['a script after a teaser', createScript({ '@type': 'Recipe', name: 'Teaser' }) + createScript(RECIPE)],
    [
      'a script before a related recipe',
      createScript(RECIPE) + createScript({ ...RECIPE, recipeIngredient: ['1 egg'] }),
    ],
    ['JSON with a trailing comma', createScript(JSON.stringify(RECIPE).replace(/}$/, ',\n}'))],
    ['JSON with a final semicolon', createScript(`${JSON.stringify(RECIPE)};\n`)],
    ['JSON with a raw line break', createScript(JSON.stringify(RECIPE).replace('Rice bake', 'Rice\r\nbake'))],
  ])('is found in %s', (_, html) => {
    expect(extractRecipe(html).ingredients).toEqual(INGREDIENTS);
  });

  test.each([
    ['one string', '1 egg<br>2 cups milk\n1 leek'],
    ['an ItemList', { itemListElement: [{ name: '1 egg' }, { item: '2 cups milk' }, '1 leek'] }],
    ['PropertyValues', ['1 egg', { value: 2, unitText: 'cups', name: 'milk' }, { value: 1, name: 'leek' }]],
    ['text with subheadings', ['For the batter', '1 egg', '2 cups milk', '', 'Filling:', '1 leek']],
    ['text with markup', ['1&nbsp;<b>egg</b>', ' 2&amp;#32;cups  milk', '• 1 leek']],
  ])('may give the ingredients as %s', (_, recipeIngredient) => {
    expect(extractIngredients(recipeIngredient)).toEqual(['1 egg', '2 cups milk', '1 leek']);
  });

  test.each(['To serve: garlic bread', 'For garnish chopped onion'])('keeps the ingredient "%s"', (line) => {
    expect(extractIngredients(['1 egg', line])).toContain(line);
  });

  test('may give the yield as a QuantitativeValue', () => {
    const recipeYield = { '@type': 'QuantitativeValue', value: 6, unitText: 'servings' };
    expect(extractRecipe(createScript({ ...RECIPE, recipeYield })).servings).toBe(6);
  });

  test('with a volume as its yield gives the text and no servings', () => {
    expect(extractRecipe(createScript({ ...RECIPE, recipeYield: '2 1/2 cups' }))).toMatchObject({
      servings: null,
      yieldText: '2 1/2 cups',
    });
  });
});

describe('the visible list', () => {
  const lines = ['200 g rice', '1 tbsp oil', '2 cups milk', '2 cloves garlic', '1 large onion'];
  const body = `<h2>Ingredients</h2>${createList(lines)}`;

  test.each([
    ['omits a part of it', lines.slice(0, 3)],
    ['omits the amounts', ['rice', 'oil', 'milk', 'garlic', 'onion']],
    ['joins it into one line', lines.join(', ')],
  ])('replaces markup that %s', (_, recipeIngredient) => {
    expect(extractIngredients(recipeIngredient, body)).toEqual(lines);
  });

  test('does not replace markup by adding a second system of units', () => {
    const metricLines = ['200 g rice', '500 ml milk'];
    const list = createList([...metricLines, '7 oz rice', '2 cups milk']);
    expect(extractIngredients(metricLines, `<h2>Ingredients</h2>${list}`)).toEqual(metricLines);
  });
});

describe('microdata', () => {
  function createScope(content) {
    return `<div itemscope itemtype="https://schema.org/Recipe">
      <p itemprop="author" itemscope itemtype="https://schema.org/Person"><b itemprop="name">Sam</b></p>
      <h2 itemprop="name">Rice bake</h2><meta itemprop="recipeYield" content="6 servings">${content}</div>`;
  }

  test("gives the recipe's own name, ingredients and yield", () => {
    expect(extractRecipe(createScope(createList(INGREDIENTS, 'itemprop="recipeIngredient"')))).toMatchObject({
      name: 'Rice bake',
      ingredients: INGREDIENTS,
      servings: 6,
    });
  });

  test('may mark the whole list', () => {
    const html = createScope(`<div itemprop="ingredients">${createList(INGREDIENTS)}</div>`);
    expect(extractRecipe(html).ingredients).toEqual(INGREDIENTS);
  });

  test('ranks below JSON-LD', () => {
    const body = createScope(createList(['1 egg', '1 leek'], 'itemprop="recipeIngredient"'));
    expect(extractIngredients(INGREDIENTS, body)).toEqual(INGREDIENTS);
  });
});

describe('a page without markup', () => {
  test.each([
    ['a list under a heading', `<h2>Ingredients</h2>${createList(INGREDIENTS)}`],
    ['a list without a heading', `<p>Our favourite supper.</p>${createList(INGREDIENTS)}`],
    ['one paragraph', `<p><b>What you'll need:</b><br>${INGREDIENTS.join('<br>')}</p>`],
    ['paragraphs with bullets', `<h3>INGREDIENTS</h3><p>- ${INGREDIENTS.join('<p>- ')}`],
    [
      'a table',
      `<h2>Ingredients</h2><table><tr><td>${INGREDIENTS.map((line) => line.replace(' ', '<td>')).join('<tr><td>')}</table>`,
    ],
    [
      'lists with subheadings',
      `<h2>Ingredients</h2>${createList(INGREDIENTS.slice(0, 2))}<h3>Base</h3>${createList(INGREDIENTS.slice(2))}`,
    ],
    [
      'a list after controls',
      `<h2>Ingredients</h2><div>Metric</div><button>2x</button><p>20 minutes</p>${createList(INGREDIENTS)}`,
    ],
    [
      'a list after a menu',
      `<nav>${createList(['Ingredients', 'About', '5 star dinners'])}</nav><p>${'A long story. '.repeat(20)}</p>${createList(INGREDIENTS)}`,
    ],
  ])('gives the ingredients from %s', (_, html) => {
    expect(extractRecipe(html + METHOD).ingredients).toEqual(INGREDIENTS);
  });

  test('joins an amount and a name in separate blocks', () => {
    const rows = '<div><div>200 g</div><div>rice</div></div><div><div>1 tbsp</div><div>oil</div></div>';
    expect(extractRecipe(`<h2>Ingredients</h2>${rows}`).ingredients).toEqual(['200 g rice', '1 tbsp oil']);
  });

  test.each([
    '<p>Serves 4</p>',
    '<p>Prep 10 min | Serves: 4–6</p>',
    '<dl><dt>Servings</dt><dd>4</dd></dl>',
    '<p>4 servings</p>',
  ])('gives the servings from %s', (html) => {
    expect(extractRecipe(html + createList(INGREDIENTS)).servings).toBe(4);
  });

  test('has no servings when it states no yield', () => {
    expect(extractRecipe(createList(INGREDIENTS)).servings).toBeNull();
  });

  test.each([
    ['nothing', ''],
    ['an article', `<h1>News</h1>${createList(['10 tips', '3 comments', '5 minutes ago'])}`],
    ['a nutrition table', createList(['Fat 10 g', 'Protein 5 g', 'Carbohydrate 30 g', 'Sodium 2 g'])],
  ])('has no recipe when it holds %s', (_, html) => {
    expect(extractRecipe(html)).toBeNull();
  });
});

describe('hostile pages', () => {
  test('deep nesting does not overflow the stack', () => {
    expect(extractRecipe('<div>'.repeat(20_000) + createScript(RECIPE)).ingredients).toEqual(INGREDIENTS);
  });

  test('deeply nested JSON does not overflow the stack', () => {
    const nestedArray = '['.repeat(20_000) + ']'.repeat(20_000);
    expect(extractRecipe(createScript(`{"@type":"Recipe","recipeIngredient":${nestedArray}}`))).toBeNull();
  });

  test('the ingredient count is bounded', () => {
    expect(extractIngredients(Array(5000).fill('1 egg'))).toHaveLength(200);
  });

  test('any JSON in the recipe fields gives null or a valid response', () => {
    const nodeArbitrary = fc.record({
      name: fc.jsonValue(),
      recipeIngredient: fc.jsonValue(),
      recipeYield: fc.jsonValue(),
    });
    fc.assert(
      fc.property(nodeArbitrary, (node) => {
        const recipe = extractRecipe(createScript({ '@type': 'Recipe', ...node }));
        expect(recipeResponseSchema.nullable().safeParse(recipe).success).toBe(true);
      }),
    );
  });
});

test('the result does not depend on where the page is split into chunks', () => {
  const html = `${createScript({ '@type': 'Recipe', name: 'Rice &amp; milk' })}<p>Serves&nbsp;4</p>${createList(INGREDIENTS)}`;
  fc.assert(
    fc.property(fc.nat(html.length), (splitIndex) => {
      const extractor = createRecipeExtractor();
      extractor.write(html.slice(0, splitIndex));
      extractor.write(html.slice(splitIndex));
      expect(extractor.end()).toEqual(extractRecipe(html));
    }),
  );
});
