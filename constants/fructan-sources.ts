/**
 * The built-in foods whose fructans come from one source. A dish that mixes sources is left out, and so are
 * rye and barley, because a wheat result says nothing about them.
 */
export const FOOD_IDS_BY_FRUCTAN_SOURCE = {
  wheat: ['bread-white', 'pasta-wheat-cooked'],
  garlic: ['garlic'],
  onion: ['onion'],
};

/** The categories whose remaining foods have the source `other`. */
export const PRODUCE_CATEGORIES = ['Fruit', 'Vegetables'];
