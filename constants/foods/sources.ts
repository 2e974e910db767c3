export interface FoodDataSource {
  name: string;
  attribution: string;
  licence: string;
}

/** The credits for the built-in foods. */
export const FOOD_DATA_SOURCES: FoodDataSource[] = [
  {
    name: 'German Nutrient Database (BLS 4.0)',
    attribution: 'Max Rubner-Institut (2025): Bundeslebensmittelschlüssel (BLS), Version 4.0. Karlsruhe.',
    licence: 'CC BY 4.0',
  },
  {
    name: 'USDA FoodData Central',
    attribution: 'U.S. Department of Agriculture, Agricultural Research Service. FoodData Central.',
    licence: 'Public domain',
  },
  {
    name: 'Composition of Foods Integrated Dataset (CoFID 2021)',
    attribution:
      'Public Health England. Contains public sector information licensed under the Open Government Licence v3.0.',
    licence: 'Open Government Licence v3.0',
  },
  {
    name: 'Ciqual 2025',
    attribution: 'Anses. Ciqual 2025. Table de composition nutritionnelle des aliments Ciqual.',
    licence: 'CC BY 4.0 or Licence Ouverte 2.0',
  },
  {
    name: 'Australian Food Composition Database (AFCD 3)',
    attribution:
      'Food Standards Australia New Zealand, Australian Food Composition Database Release 3. ' +
      'Based on Australian data. Australian data may not be appropriate for use in other countries. ' +
      'There are limitations associated with food composition databases. Food composition data used in the ' +
      'database or databases may represent an average of the nutrient content of a particular sample of foods ' +
      'and ingredients, determined at a particular time. The nutrient composition of foods and ingredients can ' +
      'vary substantially between batches and brands because of a number of factors, including changes in ' +
      'season, processing practices and ingredient source, and methods of calculation.',
    licence: 'CC BY-SA 3.0 Australia, which also covers Sixleaf’s food data',
  },
  {
    name: 'Low-FODMAP cut-offs',
    attribution:
      'Varney J et al. (2017). FODMAPs: food composition, defining cutoff values and international ' +
      'application. J Gastroenterol Hepatol 32 Suppl 1:53–61.',
    licence: 'Cited facts',
  },
  {
    name: 'Research on fructans, GOS and polyols',
    attribution:
      'Chumpitazi 2018, Ferjančič 2024, Lee 2015, Liljebo 2020, Matias 2024, Muir 2007 and 2009, Natale 2025, ' +
      'Pejcz 2024, Prichard 2016, Siva 2019, Varney 2017, Whelan 2011, Yao 2014, the Indian Food Composition ' +
      'Tables 2017 and foodintolerances.org. Each food’s page names the source of ' +
      'every value.',
    licence: 'Cited facts',
  },
];
