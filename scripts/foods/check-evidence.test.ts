import { citeCalculated, citeMeasured, estimateFromCitation } from '../../constants/foods/evidence';
import { checkEvidence } from './check-evidence';

const paperRow = { food: 'test root', citation: 'Muir JG et al. 2007, Test Journal', subgroup: 'fructan' };
const files = {
  'bls_4_0.csv': [
    {
      source_food_id: 'X1',
      name: 'Test fruit',
      fructose_g: '3',
      fructose_origin: 'analysed',
      glucose_g: '1',
      sorbitol_g: '0.5',
      sorbitol_origin: 'recipe',
      mannitol_g: '',
      low_molecular_weight_fibre_g: '1.2',
      low_molecular_weight_fibre_origin: 'analysed',
    },
  ],
  'literature_values.csv': [
    { ...paperRow, state: 'raw', basis: 'as_described', g_per_100g: '4' },
    { ...paperRow, state: 'dried', basis: 'dry_matter', g_per_100g: '40' },
  ],
};
const cite = (value) => citeMeasured('BLS 4.0', 'X1 Test fruit', value);

test.each([
  ['sugars from one row', 'fructose', cite({ fructose: 3, glucose: 1 })],
  ['a calculated value', 'sorbitol', citeCalculated('BLS 4.0', 'X1 Test fruit', 0.5)],
  ['a proxy used for an estimate', 'fructan', estimateFromCitation(cite(1.2), 1, 'proxy')],
  ['a paper’s value', 'fructan', citeMeasured('Muir 2007', 'test root, raw', 4)],
])('accepts %s', (_description, subgroup, evidence) => {
  expect(checkEvidence(files, evidence, subgroup)).toEqual([]);
});

test.each([
  ['a different value', 'fructose', cite({ fructose: 3, glucose: 2 }), 'gives'],
  ['a blank cited as 0', 'mannitol', cite(0), 'has no mannitol value'],
  ['a calculation cited as a measurement', 'sorbitol', cite(0.5), 'is calculated'],
  ['a proxy cited as a measurement', 'fructan', cite(1.2), 'only an estimate'],
  ['a wrong row name', 'sorbitol', citeCalculated('BLS 4.0', 'X1 Other fruit', 0.5), 'has no'],
  ['a dry-matter value', 'fructan', citeMeasured('Muir 2007', 'test root, dried', 40), 'has no'],
  ['the wrong paper', 'fructan', citeMeasured('Yao 2014', 'test root, raw', 4), 'has no'],
])('rejects %s', (_description, subgroup, evidence, expectedMessage) => {
  expect(checkEvidence(files, evidence, subgroup)).toEqual([expect.stringContaining(expectedMessage)]);
});
