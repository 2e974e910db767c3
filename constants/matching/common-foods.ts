/** Everyday foods, which rank first among the completions of a partly typed word. Model-labelled. */
export const COMMON_FOOD_WORDS = `
  apple avocado bacon banana bean beef beer biscuit blueberry bread broccoli burger butter cabbage carrot
  cereal cheese chicken chocolate coffee cream cucumber egg fish garlic grape ham honey juice lemon lettuce
  milk mushroom noodle oat oil onion orange pasta pea pepper pizza pork porridge potato rice salad salmon
  sandwich sausage soup spinach strawberry sugar tea toast tofu tomato tuna turkey water wine yogurt
`;
