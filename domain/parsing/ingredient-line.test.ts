import * as fc from 'fast-check';
import { parseIngredientLine } from './ingredient-line';

describe('parseIngredientLine', () => {
  it.each([
    ['2 1/2 cups milk', 2.5, 'cup', 'milk'],
    ['1½ onions', 1.5, null, 'onions'],
    ['1-1/2 tsp. cumin', 1.5, 'teaspoon', 'cumin'],
    ['0,5 l water', 0.5, 'liter', 'water'],
    ['1,000 g flour', 1000, 'gram', 'flour'],
    ['2–3 Tbsp honey', 2, 'tablespoon', 'honey'],
    ['1 T sugar', 1, 'tablespoon', 'sugar'],
    ['1 t sugar', 1, 'teaspoon', 'sugar'],
    ['4 fl oz cream', 4, 'fluid ounce', 'cream'],
    ['225g/8oz plain flour', 225, 'gram', 'plain flour'],
    ['Half a cup of rice', 0.5, 'cup', 'rice'],
    ['3 heaped tablespoons oats', 3, 'tablespoon', 'oats'],
    ['2 garlic cloves, sliced', 2, 'clove', 'garlic'],
    ['6 whole cloves', 6, null, 'cloves'],
    ['4 pork ribs', 4, null, 'pork ribs'],
    ['Two 14-ounce cans of lentils', 2, null, 'lentils'],
    ['400g tin chopped tomatoes', 400, 'gram', 'chopped tomatoes'],
    ['1 3-inch piece ginger', 1, 'piece', 'ginger'],
    ['Pinch of saffron', null, 'pinch', 'saffron'],
    ['Juice of 2 limes', 2, null, 'limes juice'],
    ['Leeks, 2', 2, null, 'Leeks'],
    ['▢ 2 boneless, skinless chicken thighs (trimmed)', 2, null, 'boneless, skinless chicken thighs'],
    ['1 cup 2% milk', 1, 'cup', '2% milk'],
    ['1 tsp five-spice powder', 1, 'teaspoon', 'five-spice powder'],
    ['Olive oil for brushing', null, null, 'Olive oil'],
    ['', null, null, ''],
  ])('reads %j', (line, quantity, unit, name) => {
    expect(parseIngredientLine(line)).toMatchObject({ quantity, unit, name });
  });

  it('reads the size of a counted package', () => {
    expect(parseIngredientLine('2 (15 ounce) cans beans')).toMatchObject({
      packageSize: { quantity: 15, unit: 'ounce' },
      container: 'can',
    });
  });

  it('separates the notes from the name', () => {
    expect(parseIngredientLine('1 onion (red), finely chopped').notes).toEqual(['red', 'finely chopped']);
  });

  it('reads back any whole number of grams', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 9999 }),
        fc.constantFrom('g', ' g', ' grams'),
        (quantity, unit) => {
          expect(parseIngredientLine(`${quantity}${unit} rice`)).toMatchObject({
            quantity,
            unit: 'gram',
            name: 'rice',
          });
        },
      ),
    );
  });

  it('returns a finite quantity or null for any mix of amount words', () => {
    const word = fc.constantFrom(
      '1',
      '0',
      '1/0',
      '½',
      '/',
      '(',
      ')',
      '-',
      'x',
      'g',
      'half',
      'and',
      'of',
      'inch',
      'rice',
    );
    fc.assert(
      fc.property(fc.array(word), (words) => {
        expect(Number.isFinite(parseIngredientLine(words.join(' ')).quantity ?? 0)).toBe(true);
      }),
    );
  });
});
