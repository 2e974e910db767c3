import type { SubgroupTotals } from '../../domain/subgroups';
import { LOW_LACTOSE_CHEESES } from './signals';

// Patterns are tested against an ingredient's name without its descriptors, such as "organic".

/** An ingredient that manufacturers use but nobody eats alone, so that the catalogue lacks it. */
interface IndustrialIngredient {
  pattern: RegExp;
  /** Grams per 100 g. An omitted subgroup is 0. */
  amountsG: Partial<SubgroupTotals>;
}

export const INDUSTRIAL_INGREDIENTS: IndustrialIngredient[] = [
  // Pure substances, and their syrups at the usual 70% solids.
  { pattern: /^(?:(?:crystalline )?fructose|fruit sugar)$/, amountsG: { fructose: 100 } },
  { pattern: /^fructose syrup$/, amountsG: { fructose: 70 } },
  { pattern: /^(?:lactose|milk sugar)(?: powder)?$/, amountsG: { lactose: 100 } },
  { pattern: /^(?:sorbitol syrup|e420ii)$/, amountsG: { sorbitol: 70 } },
  { pattern: /^(?:sorbitol|e420i?|sorbitol e420)$/, amountsG: { sorbitol: 100 } },
  { pattern: /^(?:mannitol|e421|mannitol e421)$/, amountsG: { mannitol: 100 } },
  // These polyols have no subgroup. Their flag is what rules out the rating low.
  { pattern: /^(?:isomalt|maltitol|xylitol|lactitol|e953|e965i{0,2}|e966|e967)(?: syrup)?$/, amountsG: {} },
  // Invert syrup has no more fructose than glucose: BLS 4.0 S124000.
  { pattern: /^(?:partially )?invert(?:ed)? (?:cane )?(?:sugar|sugar syrup|syrup)$/, amountsG: {} },
  // Unlike the catalogue's grapes, the juice has excess fructose: USDA SR Legacy 173042.
  { pattern: /^(?:(?:white|red|concord) )?grape juice$/, amountsG: { fructose: 0.55 } },
  // BLS 4.0 M886000 and M887000.
  { pattern: /^(?:(?:dried|powder) buttermilk|buttermilk powder)$/, amountsG: { lactose: 42.1 } },
  {
    pattern: /^(?:(?:sweet|dried|powder|milk|demineralised) )*whey(?: powder| solid| permeate)*$/,
    amountsG: { lactose: 72.8 },
  },
];

/** Label wording that is rewritten, in order, before it is matched to the catalogue. */
export const CATALOG_SYNONYMS: [pattern: RegExp, replacement: string][] = [
  [/^(?:glucose fructose|fructose glucose) syrup$|^(?:hfcs?|isoglucose)$/, 'high fructose corn syrup'],
  [
    /^(?:chicory |agave )?(?:root )?(?:inulin|oligofructose|fructo ?oligosaccharide|fos)(?: fib(?:re|er))?$/,
    'inulin',
  ],
  [/^chicory (?:root )?(?:fib(?:re|er)|extract)$/, 'inulin'],
  [
    /^(?=.*\b(?:powder|dried|dry|solid)\b)(?:(?:skimmed|semi|nonfat|cow|cream|full|dried|dry|powdered) )*milk(?: (?:skimmed|powder|dried|solid|nonfat))*$/,
    'milk powder',
  ],
  [/^(?:maize|popping corn|(?:corn|maize) (?:grit|semolina))$/, 'cornmeal'],
  [/^(?:milk|whey) protein(?: concentrate)?$/, 'whey protein powder'],
  [/^(?:durum |malted )*(?:wheat|spelt)(?: semolina| flour| flake)?$|^(?:durum )?semolina$/, 'wheat flour'],
  [
    /^(?:barley )?malt(?:ed barley)?(?: extract| syrup| flour)?$|^barley(?: flour| flake)?(?: malted)?$/,
    'dried pearl barley',
  ],
  [/^soy ?(?:bean|flour)$/, 'dried soy bean'],
  [/^(?:yellow |green )?split pea$/, 'dried split pea'],
  [/^gram flour$/, 'chickpea flour'],
  [
    /^(?:lean |defatted )?(?:cocoa|cacao)(?: defatted| powder| mass| paste| liquor| solid| nib| bean)*$/,
    'cocoa powder',
  ],
  [/^(?:chocolate liquor|unsweetened chocolate)$/, 'cocoa powder'],
  [/\b(?:modena balsamic vinegar|balsamic vinegar modena)\b/, 'balsamic vinegar'],
  [/^milk fermented\b.*\bculture$/, 'kefir'],
  [/^ricotta (?:whey )?cheese$/, 'ricotta'],
  [/\bgrape must\b/, 'grape juice'],
  [/^(?:yellow |brown |black )?mustard (?:seed|flour|powder|bran)$/, 'mustard powder'],
  [
    new RegExp(
      `^(?:(?:mature|mild|vintage|buffalo|white) )*(${LOW_LACTOSE_CHEESES})(?: hard| soft)?(?: cheese)?$`,
    ),
    '$1',
  ],
];
