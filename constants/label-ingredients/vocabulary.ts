// An ingredient counts as free of FODMAPs only if every word of its name is listed here. An open rule such as
// "ends with oil" would pass "artichokes in oil".

/** Words that do not change what an ingredient contains. */
export const DESCRIPTOR_WORDS = `
  organic natural naturally pure fresh frozen raw plain real whole wholegrain grain refined unrefined filtered
  purified pasteurised pasteurized unpasteurised homogenised homogenized fairtrade certified sustainable
  sustainably sourced rspca approved msc rainforest alliance british english scottish irish welsh australian
  italian spanish pdo dop aop pgi non gmo select selected premium quality fine finely coarse extra virgin cold
  pressed expeller chopped sliced diced minced crushed cracked ground milled stoneground grated shredded cut
  piece chunk half rubbed peeled shelled hulled dehulled pitted blanched roasted toasted smoked grilled
  chargrilled fried baked steamed fortified enriched bleached unbleached unsalted salted iodised iodized
  unsweetened added with contains contain including of the an and or as for from to in varying variable
  uht sterilised sterilized deodorised deodorized farmed origin proportions min minimum max maximum approx trace following one more each i ii iii iv ingredient
`;

/** Phrases that do not change what an ingredient contains, as terms. */
export const DESCRIPTOR_PHRASE_PATTERN =
  /\b(?:(?:not )?from concentrate|free range|(?:gluten|wheat) free|no gluten|whole grain|fair trade|(?:full|low|reduced|half|medium) fat|fat reduced|(?:processed|treated) with alkali|high oleic|low sodium|(?:to|for) (?:preserve|protect|maintain|retain|promote|prevent) \w+(?: retention)?|for (?:freshness|colou?r|tartness))\b/g;

/** Phrases in brackets that change what the preceding ingredient contains. */
export const QUALIFIER_PHRASE_PATTERN = /^(?:lactose free|green (?:top|part|leaf)(?: only)?)$/;

/** `additive` covers whatever is used in small amounts. Only `carbohydrate` can explain a label's carbohydrate. */
export type IngredientKind = 'water' | 'salt' | 'additive' | 'fat' | 'protein' | 'carbohydrate';

export interface FodmapFreeGroup {
  kind: IngredientKind;
  /** The name must contain one of these. */
  headWords: string;
  /** The name may also contain these. */
  modifierWords: string;
}

const CROPS = `
  corn maize wheat barley potato rice tapioca cassava pea soy soybean bean sunflower rapeseed rape canola palm
  coconut cottonseed vegetable plant
`;

export const FODMAP_FREE_GROUPS: FodmapFreeGroup[] = [
  {
    kind: 'water',
    headWords: 'water ice brine',
    modifierWords: 'spring mineral carbonated sparkling still drinking',
  },
  {
    kind: 'salt',
    headWords: 'salt',
    modifierWords: 'sea rock table curing nitrite emulsifying pink himalayan kosher mineral flake',
  },
  {
    kind: 'fat',
    headWords:
      'oil fat lard tallow dripping suet ghee butterfat butteroil milkfat shortening olein stearin triglycerides',
    modifierWords: `${CROPS} olive pomace peanut groundnut sesame safflower linseed flaxseed avocado walnut almond
      hazelnut shea sal illipe mango kernel seed germ bran grapeseed fruit hydrogenated partially fully totally modified colza pumpkin chia hemp animal poultry
      interesterified fractionated blend anhydrous milk butter pork beef duck chicken goose fish garlic onion
      infused medium chain mct lemon orange lime peppermint mint essential celery chilli basil algal`,
  },
  {
    kind: 'carbohydrate',
    headWords: 'sugar sucrose muscovado demerara caramel',
    modifierWords: `cane beet brown white golden light dark soft caster icing granulated powdered powder syrup
      caramelised burnt liquid candy vanilla`,
  },
  {
    kind: 'carbohydrate',
    headWords:
      'dextrose glucose maltose maltodextrin dextrin starch cornstarch cornflour tapioca arrowroot sago polydextrose',
    modifierWords: `${CROPS} powdered powder dried dehydrated syrup solid modified food pregelatinised native waxy
      liquid monohydrate flour`,
  },
  { kind: 'carbohydrate', headWords: 'erythritol e968', modifierWords: '' },
  {
    kind: 'protein',
    headWords: `beef pork chicken turkey duck lamb mutton veal venison rabbit poultry crustacean mollusc meat fish tuna salmon cod haddock pollock hake
      saithe whiting plaice sprat herring mackerel sardine anchovy trout prawn shrimp crab mussel squid egg albumen gelatine gelatin collagen`,
    modifierWords: `breast thigh leg wing fillet loin belly shoulder skin bone rind liver casing mechanically separated
      boneless skinless lean cooked white yolk dried powder powdered liquid rehydrated barn hen wild pink red atlantic
      pacific alaska alaskan skipjack yellowfin albacore king bovine protein heart tongue hydrolysed hydrolyzed`,
  },
  { kind: 'protein', headWords: 'gluten', modifierWords: 'wheat vital' },
  {
    kind: 'additive',
    headWords:
      'lecithin gum pectin agar carrageenan gellan xanthan cellulose methylcellulose konjac wax shellac',
    modifierWords: `${CROPS} guar locust carob acacia arabic tara cellulose fruit citrus apple carnauba bees
      microcrystalline hydroxypropyl methyl carboxymethyl`,
  },
  {
    kind: 'additive',
    headWords: 'vinegar',
    modifierWords:
      'spirit distilled white red wine cider apple malt barley rice sherry alcohol cane dried powder',
  },
  {
    kind: 'additive',
    headWords: `acid acidifier acidulant acidity regulator antioxidant preservative emulsifier stabiliser stabilizer
      thickener colour color colouring coloring agent enhancer leavening improver enzyme amylase lactase rennet
      culture ferment yeast vitamin mineral niacin niacinamide nicotinamide thiamin thiamine riboflavin biotin
      folate cholecalciferol ergocalciferol cyanocobalamin pyridoxine tocopherol iron zinc calcium sodium
      potassium magnesium ammonium disodium monosodium dipotassium monopotassium monocalcium dicalcium tricalcium
      trisodium ferrous ferric iodine phosphate diphosphate triphosphate polyphosphate pyrophosphate bicarbonate
      carbonate dioxide sulphite sulfite metabisulphite glyceride monoglyceride diglyceride glycerol glycerin
      glycerine caffeine taurine aspartame sucralose acesulfame saccharin stevia steviol annatto carotene
      curcumin carmine anthocyanin vanillin ethanol alcohol nitrogen baking polysorbate datem tbhq bha bht
      lactobacillus bifidobacterium bifidus streptococcus penicillium lysozyme glucono tartar bisulphite silicate
      tartrate malate sorbitan polyglycerol glycol triacetin ascorbyl cyclamate tartrazine chlorophyll carotenoid
      lycopene lutein cochineal nisin natamycin nigari coagulant sequestrant menthol quinine ethylvanillin`,
    modifierWords: `citric lactic malic acetic ascorbic tartaric phosphoric sorbic benzoic folic fumaric pantothenic
      fatty food raising gelling glazing firming anti caking anticaking flour treatment flavour corrector
      chloride citrate lactate sulphate sulfate sorbate benzoate propionate nitrite nitrate ascorbate acetate
      glutamate guanylate inosinate ribonucleotide alginate iodide iodate oxide hydroxide hydrogen hydrochloride
      mononitrate palmitate fumarate gluconate pantothenate erythorbate metabisulfite stearoyl lactylate
      aluminium aluminum edta silicon carbon sulphur sulfur titanium mono di ester delta lactone beta alpha
      mixed rich reduced glycoside leaf extract powder soda cream microbial vegetarian vegetable animal live
      active bacterial bacteria starter cheese yogurt dried bakers deactivated inactive artificial caramel
      release foaming coagulating packaging gas ammonia propionic erythorbic adipic alginic gluconic nicotinic
      tripotassium tetrasodium dihydrogen tripolyphosphate ferrocyanide monostearate tristearate stearate
      polyricinoleate propylene caseinate copper complex calf brewers vegan
      acidophilus bulgaricus thermophilus lactis casei a b c d e k b1 b2 b3 b5 b6 b9 b12 d2 d3 k2`,
  },
  {
    kind: 'additive',
    headWords: `herb basil oregano thyme rosemary sage parsley coriander cilantro dill mint peppermint marjoram
      tarragon bay chive lovage cumin turmeric paprika cinnamon nutmeg mace clove allspice cardamom ginger
      caraway aniseed juniper sumac lavender saffron vanilla peppercorn cayenne anise spice smoke`,
    modifierWords: `leaf seed root pod bean powder dried extract oleoresin mixed black white green pink pepper star
      sweet curly flat bourbon madagascan madagascar`,
  },
];

/** Whole names that are free of FODMAPs although their words alone are not. */
export const FODMAP_FREE_NAMES: { kind: IngredientKind; pattern: RegExp }[] = [
  { kind: 'carbohydrate', pattern: /^(?:corn|(?:brown )?rice) syrup(?: solid)?$/ },
  // Fibre from an unnamed plant can be inulin.
  {
    kind: 'carbohydrate',
    pattern: /^(?:pea|wheat|oat|bamboo|citrus|potato|(?:soluble )?(?:corn|maize)) fib(?:re|er)$/,
  },
  { kind: 'carbohydrate', pattern: /^psyllium(?: seed)?(?: husk| fib(?:re|er))?(?: powder)?$/ },
  {
    kind: 'fat',
    pattern:
      /^(?:(?:cocoa|cacao|shea) butter|shea|palm|palm kernel|rapeseed|canola|sunflower|safflower|cottonseed)$/,
  },
  { kind: 'protein', pattern: /^(?:whey protein isolate|(?:hydrolysed |hydrolyzed )?wheat protein)$/ },
  { kind: 'additive', pattern: /^(?:black |white )?pepper(?: extract| powder)?$/ },
  {
    kind: 'additive',
    pattern: /^(?:brilliant blue|sunset yellow|allura red|beetroot red|red|yellow|blue)(?: fcf| lake| ac)?$/,
  },
];

/** Names of mixtures. The label's sub-ingredients describe them fully, even when all are free of FODMAPs. */
export const MIXTURE_WORDS = `
  marinade coating glaze blend mix mixture base sauce dressing seasoning filling topping batter dough stock
  broth bouillon syrup sweetener humectant agent margarine spread decoration sprinkles casing preparation
  solution cure
`;

/** Words for a processed form of a food, by what the process does to its water content. */
export const FORM_WORDS = {
  dried:
    'dried dry dehydrated desiccated sundried sun freeze powder powdered flour meal granule granulated kibbled solid extract',
  concentrated: 'concentrate concentrated paste',
  unchanged:
    'wholemeal soaked extruded double juice puree pureed pulp flesh mash mashed flake flaked rolled puffed kernel rehydrated reconstituted',
};
