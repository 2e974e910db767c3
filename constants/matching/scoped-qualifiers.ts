interface ScopedQualifiers {
  /** Food ids and category names, separated by semicolons. */
  scope: string;
  words: string;
}

const FRUIT = 'Orchard fruit; Tropical fruit and melons; Berries and citrus';
const VEGETABLES =
  'Leaves and cabbages; Root vegetables; Other vegetables; Squash and peppers; Peas, pods and corn; garlic; onion; shallot; leek; spring-onion; tomato; tomatoes-cherry';
const PLAIN_MEAT = 'chicken-breast; chicken-thigh; turkey; beef-steak; beef-mince; pork; lamb';
const MEAT = `${PLAIN_MEAT}; bacon; ham; sausage; salami`;
const BEANS = 'black-beans; black-eyed-peas; white-beans; pinto-beans; soybeans';
const RICE = 'rice-white-cooked; rice-brown-cooked';
const PASTA =
  'pasta-wheat-cooked; pasta-wholemeal-cooked; pasta-gluten-free-cooked; noodles-wheat-cooked; rice-noodles-cooked';

/**
 * Words that are neutral for some foods only. "Dried" changes nothing for a herb, but concentrates a fruit.
 * A food with the word in its own name always wins, so "green" does not turn a green onion into an onion.
 * Model-labelled.
 */
export const SCOPED_QUALIFIERS: readonly ScopedQualifiers[] = [
  {
    scope: `${FRUIT}; ${VEGETABLES}; ${MEAT}; Fish and seafood; Cheese; Herbs; Spices; Oils and fats; Nuts and seeds; Alcohol`,
    words:
      'american australian british californian chilean danish dutch english irish new zealand norwegian scottish vermont welsh',
  },
  // Before plain meat or fish, a cuisine names a seasoned dish: "Korean beef".
  {
    scope: `${FRUIT}; ${VEGETABLES}; bacon; ham; sausage; salami; Cheese; Herbs; Spices; Oils and fats; Nuts and seeds; Alcohol`,
    words:
      'style asian french german greek indian italian japanese korean mexican polish spanish turkish vietnamese',
  },
  {
    scope: `${FRUIT}; ${VEGETABLES}`,
    words: `whole ripe firm soft young new baby petite tender crisp crunchy juicy sweet long round fat heirloom
      red yellow white purple black brown golden pink dark mixed mashed pureed stewed caramelized caramelised
      oven stir pan flesh segment matchstick baton cube crosswise lengthwise`,
  },
  {
    scope: `${VEGETABLES}; egg; egg-yolk-or-white; tofu-firm; tempeh; halloumi; paneer; bacon; sausage; ham; beef-steak; beef-mince; salmon`,
    words: 'fried',
  },
  { scope: 'Leaves and cabbages; Herbs', words: 'leaf green head heart curly flat stem stalk' },
  {
    scope:
      'spring-onion; apple; pear; grapes; olives; asparagus; peas; courgette; chilli; tomato; cucumber; celery; kiwi; lentils-boiled; lentils-canned; split-peas; pumpkin-seeds; sweet-spices',
    words: 'green',
  },
  {
    scope:
      'carrot; green-beans; peas; mushrooms; asparagus; spinach; potato; beetroot; bamboo-shoots; water-chestnuts; olives; artichoke; pumpkin; chilli; mixed-vegetables; capers; pepper-red',
    words: 'canned jarred',
  },
  {
    scope: 'apple',
    words: 'delicious honeycrisp braeburn cox mcintosh fuji gala granny smith tart baking cooking dessert',
  },
  { scope: 'pear', words: 'bosc anjou bartlett conference comice williams' },
  {
    scope: 'lemon; lime; orange; grapefruit; citrus-zest',
    words: 'navel valencia blood meyer key ruby unwaxed wheel twist',
  },
  {
    scope: 'tomato; tomatoes-canned',
    words: 'roma plum vine ripened beefsteak beef san marzano whole italian petite fire',
  },
  {
    scope: 'potato; sweet-potato',
    words:
      'russet yukon gold idaho maris piper king edward desiree charlotte fingerling waxy floury starchy baking bliss jersey royal',
  },
  { scope: 'onion', words: 'vidalia pearl bermuda walla maui cooking' },
  { scope: 'garlic', words: 'clove head bulb pressed' },
  { scope: 'ginger; turmeric', words: 'root ground dried powder powdered thumb knob' },
  { scope: 'cucumber', words: 'kirby persian hothouse lebanese' },
  { scope: 'courgette', words: 'summer' },
  { scope: 'celery', words: 'stalk rib stick heart leaf' },
  { scope: 'mushrooms', words: 'cap cup closed flat field' },
  { scope: 'olives', words: 'kalamata nicoise greek cured oil brine' },
  { scope: 'radish', words: 'oriental' },
  { scope: 'pepper-red; pepper-green', words: 'bell orange' },
  { scope: 'sweetcorn; sweetcorn-canned', words: 'kernel ear cob yellow white sweet whole bicolor' },
  {
    scope: 'chilli; chilli-dried',
    words:
      'hot mild pepper thai birds eye serrano habanero poblano anaheim fresno ancho guajillo arbol kashmiri red',
  },
  { scope: 'Dried and canned fruit', words: 'dried soft golden dark whole sweetened' },
  { scope: 'Beans; Lentils and chickpeas', words: 'whole red brown yellow' },
  {
    scope: `${BEANS}; kidney-beans-boiled; chickpeas-boiled; lentils-boiled; split-peas`,
    words: 'dried dry soaked split',
  },
  {
    scope: `${BEANS}; baked-beans; refried-beans; broad-beans; coconut-milk; milk-evaporated; milk-condensed`,
    words: 'canned',
  },
  { scope: 'blackberries; blueberries; raspberries; strawberries; mushrooms', words: 'wild' },
  {
    scope: 'Nuts and seeds',
    words: 'whole dry ground hulled black white golden brown nut kernel smooth crunchy creamy chunky',
  },
  {
    scope: RICE,
    words:
      'long short grain grained basmati jasmine arborio sticky thai instant quick cooking minute parboiled converted dry microwave',
  },
  {
    scope: PASTA,
    words: 'pasta noodle dried dry italian elbow wide broad flat long short durum shell tube sheet shape',
  },
  { scope: 'Rice and grains; oats', words: 'dry dried instant quick cooking rolled old fashioned' },
  { scope: 'polenta-cooked', words: 'yellow white' },
  { scope: 'milk-whole; milk-semi-skimmed; milk-skimmed; milk-lactose-free', words: 'hot' },
  {
    scope: 'Flour; Baking',
    words:
      'bleached enriched strong stone ground yellow white dry dried active instant dutch process processed dark',
  },
  {
    scope: 'Bread',
    words:
      'unbaked crusty soft stale day old dry dried french italian country rustic sandwich loaf style artisan',
  },
  { scope: 'Breakfast cereals', words: 'cereal breakfast' },
  {
    scope:
      'Milk, cream and yoghurt; Cheese; Dairy alternatives; mayonnaise; margarine; salad-dressing; vinaigrette',
    words: 'light lite whole style',
  },
  { scope: 'Dairy alternatives; yoghurt-lactose-free', words: 'vanilla' },
  { scope: 'cream-double; cream-single', words: 'whipped pouring' },
  {
    scope: 'Cheese',
    words: 'cheese sharp mild mature aged vintage strong smoked white yellow soft hard ball block pearl',
  },
  { scope: 'egg; egg-yolk-or-white', words: 'whole hard soft hen duck goose quail brown' },
  {
    scope: `${MEAT}; Fish and seafood`,
    words: `whole lean meat fillet steak cutlet chop loin tenderloin smoked unsmoked cured oven pan wild farmed baby
      young center centre deli luncheon lunch`,
  },
  {
    scope: PLAIN_MEAT,
    words: `roast ground mince breast thigh leg wing drumstick shoulder shank rib rack belly butt boston neck flank skirt chuck
      round top bottom eye blade sirloin rump brisket short joint stewing braising frying rotisserie white dark petite patty`,
  },
  {
    scope: 'bacon; ham; sausage; salami',
    words: 'streaky back crispy rasher link patty pork beef turkey chicken hot spicy mild sweet dry',
  },
  {
    scope: 'Fish and seafood',
    words: 'fish canned sea king tiger atlantic pacific pink red black white tail',
  },
  { scope: 'Herbs; Spices; chives', words: 'dried dry ground whole powder powdered leaf spice herb' },
  { scope: 'Herbs', words: 'thai sweet young' },
  {
    scope: 'Spices',
    words: 'seed pod stick berry smoked sweet hot mild hungarian black white yellow brown pink',
  },
  { scope: 'salt', words: 'sea kosher table rock flaky flake himalayan iodized maldon' },
  {
    scope: 'Oils and fats',
    words:
      'virgin light mild neutral refined unrefined pressed dark asian cooking frying soft sweet stick tub',
  },
  {
    scope: 'Condiments; Sauces, stocks and dips',
    words: 'light dark mild hot spicy asian chinese japanese thai chunky smooth creamy jarred bottled canned',
  },
  {
    scope: 'mustard',
    words: 'whole grain grainy wholegrain yellow brown english french american dry ground powder stone',
  },
  { scope: 'vinegar; balsamic-vinegar', words: 'aged distilled white red seasoned' },
  {
    scope: 'stock; stock-cube; gravy',
    words: 'chicken beef vegetable turkey fish lamb veal pork brown rich instant seasoned',
  },
  {
    scope: 'hot-sauce; hoisin-sauce; soy-sauce; salsa; pesto; worcestershire-sauce; ketchup',
    words: 'sauce',
  },
  { scope: 'curry-paste', words: 'red green yellow panang massaman style' },
  {
    scope: 'pasta-wholemeal-cooked; pasta-gluten-free-cooked',
    words: 'macaroni penne fusilli linguine fettuccine rotini',
  },
  { scope: 'pizza-cheese; pizza-pepperoni', words: 'crust pan deep dish' },
  { scope: 'sweet-spices', words: 'strand thread blade' },
  { scope: 'shellfish', words: 'littleneck manila bay' },
  { scope: 'capers', words: 'baby nonpareil' },
  { scope: 'Sugars and spreads', words: 'light dark soft golden white granulated cane runny clear liquid' },
  {
    scope: 'coffee; tea-black; latte; tea-with-milk; tea-peppermint; tea-chamomile',
    words: 'hot iced brewed instant decaf strong weak leaf reconstituted',
  },
  { scope: 'water', words: 'hot iced ice filtered tap bottled still sparkling carbonated mineral' },
  {
    scope: 'apple-juice; orange-juice; cola; cola-diet; fruit-drink; energy-drink',
    words: 'canned bottled drink',
  },
  { scope: 'Alcohol', words: 'dry light table draught draft' },
  {
    scope: 'Soups, salads and sides; Main dishes; Pasta, rice and noodle dishes; Breakfasts and sandwiches',
    words: 'hot restaurant takeaway takeout side double triple whole dish entree kfc dominos',
  },
  { scope: 'beef-mince; turkey; pork; lamb', words: '5% 10% 12% 15% 20% 80% 85% 90% 93% 95% fat' },
  { scope: 'chocolate-dark', words: '70% 72% 75% 80% 85% 90%' },
  { scope: 'yoghurt-plain; yoghurt-greek; yoghurt-fruit', words: '0% 2% 5% fat' },
  { scope: 'salad-dressing', words: 'low reduced calorie' },
  // Brands, each neutral only for what it makes.
  { scope: 'Bread', words: 'warburtons hovis kingsmill helgas schar' },
  { scope: 'Breakfast cereals; cereal-bar; pancakes', words: 'kashi eggo sanitarium' },
  { scope: 'pasta-sauce; salsa; pesto', words: 'prego dolmio leggos pace' },
  { scope: PASTA, words: 'barilla' },
  {
    scope: 'yoghurt-plain; yoghurt-greek; yoghurt-fruit',
    words: 'chobani fage yoplait dannon danone muller',
  },
  { scope: 'biscuits; cookies; crackers', words: 'mcvities arnotts nabisco jacobs' },
  { scope: 'chocolate-milk; hot-chocolate', words: 'cadbury hersheys galaxy' },
  { scope: 'crisps; crisps-flavoured', words: 'walkers lays smiths kettle ruffles' },
  { scope: 'bacon; ham; sausage; salami; hot-dog', words: 'oscar mayer' },
  { scope: 'orange-juice; fruit-drink; smoothie', words: 'tropicana arizona innocent' },
  { scope: 'mayonnaise', words: 'hellmanns' },
];
