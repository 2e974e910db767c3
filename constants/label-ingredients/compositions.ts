import type { SubgroupAmounts } from '../../domain/subgroups';

/** An ingredient that manufacturers use but nobody eats alone, so that the catalogue lacks it. */
export interface IndustrialIngredient {
  /** Tested against the whole name, without its descriptors. */
  pattern: RegExp;
  /** Grams per 100 g. An omitted subgroup is 0, and null is unknown. */
  amountsG: Partial<SubgroupAmounts>;
}

const MILK_GRADES = '(?:(?:skimmed|semi|nonfat|fat|cow|partially|partly|sweet|cream|powder|dried|dry) )*';

export const INDUSTRIAL_INGREDIENTS: IndustrialIngredient[] = [
  // Pure substances, and syrups at their usual 70% solids.
  { pattern: /^(?:crystalline )?fructose$|^fruit sugar$/, amountsG: { fructose: 100 } },
  { pattern: /^fructose syrup$/, amountsG: { fructose: 70 } },
  { pattern: /^(?:lactose|milk sugar)$/, amountsG: { lactose: 100 } },
  { pattern: /^(?:sorbitol syrup|e420ii)$/, amountsG: { sorbitol: 70 } },
  { pattern: /^(?:sorbitol|e420i?|sorbitol e420)$/, amountsG: { sorbitol: 100 } },
  { pattern: /^(?:mannitol|e421|mannitol e421)$/, amountsG: { mannitol: 100 } },
  {
    pattern: /^(?:(?:isomalt|maltitol|xylitol|lactitol|e953|e965i{0,2}|e966|e967|syrup)(?: |$))+(?<!^syrup)$/,
    amountsG: {},
  },
  {
    pattern:
      /^(?:(?:chicory|agave) )?(?:root )?(?:inulin|oligofructose|fructo ?oligosaccharide|fos)(?: fib(?:re|er))?$|^chicory (?:root )?(?:fib(?:re|er)|extract)$/,
    amountsG: { fructan: 90 },
  },
  // The grade is never stated, and ranges from 5% to 90% fructose.
  {
    pattern: /^(?:high fructose corn|glucose fructose|fructose glucose) syrup$|^(?:hfcs?|isoglucose)$/,
    amountsG: { fructose: null },
  },
  // Invert syrups have equal fructose and glucose: CoFID 2021 17-065, BLS 4.0 S124000.
  { pattern: /^(?:partially )?invert(?:ed)? (?:cane )?(?:sugar|sugar syrup|syrup)$/, amountsG: {} },
  // BLS 4.0 M884000, M882000, M886000 and M887000.
  {
    pattern: new RegExp(
      `^(?=.*(?:skimmed|nonfat))(?=.*(?:powder|dried|dry|solid))${MILK_GRADES}milk(?: powder| solid)?(?: nonfat)?$`,
    ),
    amountsG: { lactose: 50.5 },
  },
  {
    pattern: new RegExp(`^(?=.*(?:powder|dried|dry|solid))${MILK_GRADES}milk(?: powder| solid)?$`),
    amountsG: { lactose: 35.1 },
  },
  { pattern: /^(?:(?:dried|powder) buttermilk|buttermilk powder)$/, amountsG: { lactose: 42.1 } },
  {
    pattern: /^(?:(?:sweet|dried|powder|milk|demineralised) )*whey(?: powder| solid| permeate)*$/,
    amountsG: { lactose: 72.8 },
  },
  // The lactose depends on a grade that labels do not state.
  { pattern: /^(?:milk|whey) protein(?: concentrate)?(?: powder)?$/, amountsG: { lactose: null } },
  // Dry pulses and their flours: the midpoints of published values, which range from 0.7 to 4.1.
  {
    pattern:
      /^(?:(?:red|green|yellow) )?(?:lentil|chickpea|gram|pea|split pea) flour$|^(?:(?:yellow|green) )?split pea$/,
    amountsG: { gos: 2.4, fructan: null },
  },
  { pattern: /^(?:defatted )?soy(?:bean)? flour$/, amountsG: { gos: 3.9, fructan: null } },
  { pattern: /^soy ?bean$/, amountsG: { gos: 2.7, fructan: null } },
  // Malted or extracted grain keeps an unmeasured part of its fructans.
  { pattern: /^(?:barley malt|malted barley|malt)(?: extract| syrup| flour)?$/, amountsG: { fructan: null } },
];

/** Label wording, and the catalogue food that it stands for. */
export const CATALOG_SYNONYMS: { pattern: RegExp; label: string }[] = [];
