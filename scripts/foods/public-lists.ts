interface PublicList {
  title: string;
  url: string;
  /** Catalogue ids, separated by white space. */
  lowFoodIds: string;
  highFoodIds: string;
}

/**
 * The foods that public lists class as low or high, from the opening section of each page. The mapping to
 * catalogue ids is model-labelled. Foods that a list allows only in a stated amount are left out.
 */
export const PUBLIC_LISTS: PublicList[] = [
  {
    title: 'Kent Community Health NHS Foundation Trust, Gentle low FODMAP diet',
    url: 'https://kentcht.nhs.uk/?p=29548',
    lowFoodIds: `
      rice-white-cooked rice-cereal rice-cakes potato barley-cooked buckwheat-cooked millet-cooked
      polenta-cooked quinoa-cooked oats oatcakes bread-gluten-free pasta-gluten-free-cooked cornflakes
      bread-spelt-sourdough milk-lactose-free oat-milk soy-milk rice-milk almond-milk yoghurt-lactose-free
      soy-yoghurt`,
    highFoodIds: '',
  },
  {
    title:
      'Stanford Digestive Health Center handout, protein, dairy and grain rows, as reproduced by a clinic',
    url: 'https://egastromd.com/diets/fodmaps-ibs-diet/',
    lowFoodIds: `
      beef-steak chicken-breast ham egg white-fish lamb pork shellfish turkey milk-lactose-free
      yoghurt-lactose-free cream-cheese cream-single cheddar parmesan swiss-cheese brie feta mozzarella
      yoghurt-greek cream-double almond-milk coconut-milk rice-milk soy-protein-milk walnuts macadamias
      peanuts pecans pine-nuts peanut-butter tempeh tofu-firm bread-gluten-free pasta-gluten-free-cooked
      tortilla-corn tortilla-chips crisps porridge-water popcorn quinoa-cooked rice-white-cooked`,
    highFoodIds: `
      buttermilk chocolate-milk white-sauce custard ice-cream milk-whole milk-goat milk-condensed
      milk-evaporated cottage-cheese ricotta sour-cream cashews kidney-beans-boiled black-eyed-peas
      bulgur-cooked lentils-boiled miso pistachios soybeans soy-milk`,
  },
  {
    title: 'Summary of the Stanford handout, fruit and vegetables to avoid',
    url: 'https://www.pushandpullperformance.com/diet-nutrition-blog/2022/4/10/low-fodmap-diet',
    lowFoodIds: '',
    highFoodIds: `
      artichoke cauliflower mushrooms sugar-snap-peas apple apricot blackberries dates fig mango nectarine
      papaya peach pear plum persimmon prunes watermelon peaches-canned`,
  },
  {
    title: 'The Atlanta Journal-Constitution, reporting Harvard Medical School',
    url: 'https://www.ajc.com/life/best-and-worst-foods-to-eat-for-managing-irritable-bowel-syndrome-ibs/ZJG5OKGO5ZG73GE2MOMRFM44BQ/',
    lowFoodIds: `
      milk-lactose-free rice-milk almond-milk coconut-milk yoghurt-lactose-free feta brie banana-ripe
      blueberries cantaloupe grapefruit honeydew kiwi lemon lime orange strawberries bamboo-shoots
      bean-sprouts bok-choy carrot chives cucumber aubergine ginger lettuce olives parsnip potato
      spring-onion turnip beef-steak pork chicken-breast white-fish egg tofu-firm oats
      pasta-gluten-free-cooked quinoa-cooked rice-white-cooked cornmeal`,
    highFoodIds: `
      milk-whole yoghurt-plain custard ice-cream cottage-cheese ricotta apple pear peach cherries mango
      watermelon artichoke asparagus brussels-sprouts broccoli beetroot garlic onion cauliflower mushrooms
      mangetout chickpeas-boiled lentils-boiled kidney-beans-boiled flour-wheat flour-rye`,
  },
  {
    title: 'GastroNorth, Low FODMAP Diet Guide',
    url: 'https://docslib.org/doc/12473247/low-fodmap-diet-guide',
    lowFoodIds: `
      banana-ripe blueberries cantaloupe grapefruit grapes kiwi lemon lime milk-lactose-free rice-milk
      soy-protein-milk bamboo-shoots bean-sprouts green-beans`,
    highFoodIds: `
      apple pear peach mango watermelon persimmon cherries apricot blackberries lychee nectarine plum
      prunes sugar-snap-peas asparagus artichoke onion leek shallot spring-onion garlic garlic-powder
      onion-powder avocado cauliflower mangetout milk-whole milk-goat milk-condensed ice-cream
      yoghurt-plain ricotta cottage-cheese cream-cheese bread-white pasta-wheat-cooked couscous-cooked
      crackers biscuits cashews pistachios chickpeas-boiled lentils-boiled kidney-beans-boiled
      high-fructose-corn-syrup inulin`,
  },
  {
    title: 'Dr Melissa White, The Low FODMAP Approach to Diet',
    url: 'https://melissawhitegastro.com.au/articles/the-low-fodmap-approach-to-diet',
    lowFoodIds: '',
    highFoodIds: `
      apple pear mango watermelon peach sugar-snap-peas broad-beans raisins peaches-canned honey
      high-fructose-corn-syrup wine-dessert cider rum molasses barbecue-sauce ketchup chutney nectarine
      dates persimmon onion spring-onion leek shallot garlic`,
  },
  {
    title: 'Patient handout, The FODMAP diet to help patients with irritable bowel syndrome',
    url: 'https://studylib.net/doc/10206682/the-fodmap-diet-to-help-patients-with-irritable-bowel-syn...',
    lowFoodIds: '',
    highFoodIds: `
      garlic onion artichoke asparagus baked-beans beetroot black-eyed-peas broad-beans
      butter-beans-canned cauliflower celery kidney-beans-boiled leek mangetout mushrooms peas
      cabbage-savoy soybeans split-peas spring-onion shallot apple apricot avocado blackberries cherries
      raisins dates grapefruit lychee mango nectarine peach pear persimmon plum pomegranate prunes
      peaches-canned watermelon biscuits breadcrumbs cashews cake noodles-wheat-cooked pastry
      pasta-wheat-cooked bread-white wheat-cereal bread-roll barley-cooked bran-flakes couscous-cooked
      pistachios flour-rye agave-syrup high-fructose-corn-syrup honey chocolate-milk gum-sugar-free inulin`,
  },
  {
    title: 'Landmark Gastroenterology, Low FODMAP Diet',
    url: 'https://landmarkgi.com/?p=906',
    lowFoodIds: `
      banana-ripe blueberries cantaloupe cranberries grapes grapefruit honeydew kiwi lemon lime mandarin
      orange passion-fruit papaya raspberries rhubarb strawberries bamboo-shoots bean-sprouts bok-choy
      carrot`,
    highFoodIds: '',
  },
  {
    title: 'Pain-Free Living, FODMAP diet',
    url: 'https://www.painfreelivinglife.com/resources/definitions/fodmap-diet/',
    lowFoodIds: `
      bamboo-shoots pepper-red pepper-green bok-choy carrot sweetcorn aubergine lettuce potato tomato
      turnip courgette banana-ripe blueberries cantaloupe grapes grapefruit kiwi lemon lime orange
      passion-fruit pineapple raspberries rhubarb beef-steak chicken-breast tuna egg white-fish lamb pork
      shellfish turkey flour-gluten-free cornflakes polenta-cooked oats rice-white-cooked quinoa-cooked`,
    highFoodIds: `
      honey high-fructose-corn-syrup garlic onion avocado cherries peach plum`,
  },
  {
    title: 'Probio7, The FODMAP diet, starchy foods',
    url: 'https://probio7.at/pages/the-fodmap-diet',
    lowFoodIds: `
      rice-white-cooked oats potato buckwheat-cooked polenta-cooked quinoa-cooked bread-gluten-free
      bread-spelt-sourdough flour-gluten-free cornflour baking-powder yeast`,
    highFoodIds: `
      bulgur-cooked couscous-cooked barley-cooked bread-white bread-wholemeal bread-sourdough pitta bagel
      naan croissant muffin english-muffin garlic-bread bread-rye flour-wheat flour-wholemeal flour-rye
      flour-chickpea wheat-cereal bran-flakes`,
  },
  {
    title: 'A Sharp Eye, FODMAP foods',
    url: 'https://www.asharpeye.com/fodmap-foods-ever-wish-your-gut-felt-better/',
    lowFoodIds: '',
    highFoodIds: `
      fig mango apple apricot cherries nectarine peach pear plum watermelon blackberries lychee asparagus
      brussels-sprouts cauliflower chicory-leaves artichoke jerusalem-artichoke leek mushrooms mangetout
      garlic onion agave-syrup high-fructose-corn-syrup honey gum-sugar-free baked-beans black-eyed-peas
      broad-beans butter-beans-canned chickpeas-boiled kidney-beans-boiled lentils-boiled soybeans
      split-peas flour-wheat barley-cooked flour-rye cottage-cheese cream-cheese milk-whole ricotta
      yoghurt-plain tea-chamomile coconut-water wine-dessert rum`,
  },
  {
    title: 'Ntro, What foods are allowed on the FODMAP diet',
    url: 'https://ntro.it.com/what-foods-are-allowed-on-the-fodmap-diet',
    lowFoodIds: `
      banana-firm blueberries cantaloupe mandarin grapes kiwi lemon lime orange papaya pineapple
      strawberries bean-sprouts bok-choy carrot chives cucumber aubergine green-beans kale lettuce olives
      parsnip potato pumpkin radish spinach tomato courgette spring-onion-greens beef-steak chicken-breast
      white-fish lamb pork turkey egg tofu-firm tempeh cheddar parmesan`,
    highFoodIds: '',
  },
];
