/**
 * Model-labelled descriptions, each with its expected items in order. An item is the accepted food ids,
 * separated by "|", then optionally "=" and the accepted grams. "?" is an unknown food.
 */
export const LABELLED_DESCRIPTIONS: Record<string, string> = {
  'two scrambled eggs and a slice of toast': 'scrambled-eggs bread-white',
  'um I had a bowl of porridge with blueberries and a teaspoon of maple syrup':
    'porridge-water|porridge-milk blueberries maple-syrup=5-8',
  'for lunch I had a ham sandwich, an apple and a packet of crisps':
    'sandwich-ham apple=130-200 crisps=20-50',
  'fish and chips with peas': 'fish-and-chips peas',
  'mac and cheese and a diet coke': 'macaroni-cheese cola-diet',
  'a burger with no onion and some fries': 'burger fries',
  'one hundred and fifty grams of chicken with half a cup of rice':
    'chicken-breast=150 rice-white-cooked=70-100',
  '200ml lactose free milk and 40g cornflakes': 'milk-lactose-free=195-210 cornflakes=40',
  'half an avocado on two slices of sourdough': 'avocado=60-100 bread-sourdough=60-120',
  'a cup and a half of pasta with pesto and parmesan': 'pasta-wheat-cooked=180-250 pesto parmesan',
  'I think it was about 6 ounces of salmon, a baked potato and green beans':
    'salmon=165-175 potato green-beans',
  'just a banana': 'banana-ripe=100-130',
  'a couple of rice cakes with peanut butter': 'rice-cakes=14-22 peanut-butter',
  'a pint of lager and a handful of peanuts': 'beer=470-580 peanuts=20-40',
  'chicken curry with rice and naan bread': 'curry-chicken rice-white-cooked naan',
  'three quarters of a cup of greek yogurt topped with strawberries': 'yoghurt-greek=160-220 strawberries',
  'stir fry without garlic or onion, and rice noodles': 'stir-fry rice-noodles-cooked',
  'two slices of pepperoni pizza and a glass of red wine': 'pizza-pepperoni=160-280 wine-red=120-260',
  'bibimbap and a green tea': '? tea-black',
  'rice 150g, chicken 120g, broccoli 80g': 'rice-white-cooked=150 chicken-breast=120 broccoli=80',
  'a quarter pound of ground beef with two corn tortillas and salsa':
    'beef-mince=110-116 tortilla-corn=40-70 salsa',
  'black coffee no sugar': 'coffee',
  'so this morning I had like a bagel with cream cheese and smoked salmon': 'bagel cream-cheese salmon',
  '2 kiwis, 10 almonds': 'kiwi=120-170 almonds=10-15',
  'a tablespoon of garlic infused oil, two carrots and 100 g of firm tofu':
    'garlic-infused-oil=12-15 carrot=100-160 tofu-firm=100',
  'spaghetti bolognese and garlic bread followed by ice cream': 'spaghetti-bolognese garlic-bread ice-cream',
  '1½ cups of oat milk with 2 tbsp chia seeds': 'oat-milk=345-380 chia-seeds=18-28',
  'eggs bacon toast': 'egg bacon bread-white',
  'we ordered pad thai and I drank two beers': 'pad-thai beer=600-1140',
  'a small orange and a few grapes': 'orange=80-120 grapes=10-80',
  'two weetabix with semi skimmed milk': 'wheat-cereal=30-45 milk-semi-skimmed',
  'I had uh three rashers of bacon, two fried eggs and baked beans': 'bacon=24-90 egg=85-120 baked-beans',
  'a bowl of tomato soup and a cheese sandwich at my desk': 'soup-tomato sandwich-cheese',
  'coffee with half and half': 'coffee cream-single',
  '250 g steak with mashed potatoes and asparagus': 'beef-steak=250 mashed-potato asparagus',
  'a tin of tuna mixed with a tablespoon of mayo': 'tuna=100-180 mayonnaise=12-16',
  "shepherd's pie, carrots and gravy": 'shepherds-pie carrot gravy',
  'one and a half bananas': 'banana-ripe=150-195',
  'tacos, hold the sour cream': 'tacos',
  'a latte and a croissant on the way to work': 'latte croissant',
  'twenty five grams of dark chocolate': 'chocolate-dark=25',
  'last night I ate lamb with roast potatoes and parsnips': 'lamb potato parsnip',
  '8 fl oz orange juice and two pancakes with syrup':
    'orange-juice=230-255 pancakes maple-syrup|golden-syrup',
  'a salad of lettuce, cucumber, cherry tomatoes and feta': 'lettuce cucumber tomatoes-cherry feta',
  'half a can of chickpeas with spinach': 'chickpeas-canned=100-150 spinach',
  'gluten-free toast with butter and strawberry jam': 'bread-gluten-free butter jam',
  'pierogi with sour cream': '?|dumplings sour-cream',
  '0,5 l water and 30 g walnuts': 'water=495-505 walnuts=30',
  'snacked on some popcorn while watching a film': 'popcorn',
  'a third of a cup of oats cooked in a cup of almond milk': 'oats=24-34 almond-milk=230-265',
  'sushi and miso soup': 'sushi ?|miso',
  'two sausages, mash and peas': 'sausage=80-160 mashed-potato peas',
  'omelette with mushrooms and ham but no cheese': 'omelette mushrooms ham',
  'a large glass of milk and three chocolate chip cookies':
    'milk-whole|milk-semi-skimmed=280-450 cookies=30-100',
  'dinner was prawns with quinoa and a squeeze of lemon': 'prawns quinoa-cooked lemon=3-15',
  'a dozen strawberries': 'strawberries=120-220',
  'peppermint tea and two oatcakes with cheddar': 'tea-peppermint oatcakes=16-30 cheddar',
  'chili con carne with rice, a dollop of sour cream and tortilla chips':
    'chilli-con-carne rice-white-cooked sour-cream=12-40 tortilla-chips',
  'around 7:30 I had granola with yoghurt and honey': 'granola yoghurt-plain honey',
  'a chicken breast, one sweet potato and a cup of kale':
    'chicken-breast=120-200 sweet-potato=100-180 kale=15-130',
};
