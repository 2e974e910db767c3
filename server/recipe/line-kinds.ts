const MEASURE_SOURCE =
  'g|gr|grams?|kg|ml|l|litres?|liters?|oz|ounces?|lbs?|pounds?|c|cups?|t|tsps?|tbsps?|tbs|teaspoons?|tablespoons?|pinch';
const COUNT_UNIT_SOURCE = 'cloves?|cans?|tins?|bunch|slices?|sticks?|small|medium|large|eggs?';
const UNIT_PATTERN = new RegExp(String.raw`\p{N} ?(?:${MEASURE_SOURCE}|${COUNT_UNIT_SOURCE})\b`, 'iu');
const AMOUNT_ONLY_PATTERN = new RegExp(String.raw`^\p{N}[\p{N} .,/⁄–-]{0,8}(?:${MEASURE_SOURCE}|cm)?$`, 'iu');
const NUMBER_START_PATTERN = /^(?:about |approx\.? |~ ?)?\.?\p{N}/iu;

/** Lines that have a number but are no ingredient. */
const NON_INGREDIENT_PATTERNS = [
  /^[\d\s.,/–:+-]+(?:m|mins?|minutes?|h|hrs?|hours?|days?|years?)\b/i,
  /^[\d\s.,/–:+-]+(?:comments?|reviews?|votes?|ratings?|shares?|stars?|from|ingredients)\b/i,
  /^[\d\s.,/–:+-]+(?:servings?|people|persons?|portions?|k?cals?|calories|kj)(?![a-z])/i,
  /^(?:serves|servings?|yields?|makes|calories|energy|(?:total |saturated )?fat|protein|carb\w*|fib(?:re|er)|sodium)\b:? ?\d/i,
  /^[\d\s.,/–:+%-]*(?:x|m?g(?: [\d.]+%)?)?$/i,
  /^\d+[.)] /,
];

const SECTION_HEADING_PATTERN =
  /^(?:for the [^\d:,]{1,30}|for serving|to (?:serve|garnish|finish|decorate)|[^:]{1,60}:)$/i;
const BULLET_PATTERN = /^[-–—•·*▢□☐◦●✓] ?/;

export function removeBullet(text: string): string {
  return text.replace(BULLET_PATTERN, '');
}

export function startsWithNumber(text: string): boolean {
  return NUMBER_START_PATTERN.test(text);
}

/** True for "300 g" and "½". */
export function isAmountOnly(text: string): boolean {
  return AMOUNT_ONLY_PATTERN.test(text);
}

/** True for "20 minutes", "Serves 4" and "Fat 10 g". */
export function isMetadata(text: string): boolean {
  return NON_INGREDIENT_PATTERNS.some((pattern) => pattern.test(text));
}

/** True for "2 onions" and "Butter, 50 g". */
export function hasAmount(text: string): boolean {
  return (startsWithNumber(text) || UNIT_PATTERN.test(text)) && !isMetadata(text);
}

export function hasUnit(text: string): boolean {
  return UNIT_PATTERN.test(text) && !isMetadata(text);
}

/** True for "For the sauce" and "Topping:", which divide an ingredient list. */
export function isSectionHeading(text: string): boolean {
  return SECTION_HEADING_PATTERN.test(text) && !hasAmount(text);
}
