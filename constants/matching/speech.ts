// The vocabulary of meal descriptions. Lists of phrases are separated by commas, and lists of words by spaces.

/** Ends one item and starts the next. */
export const CONNECTORS = `and, with, w, plus, or, then, also, but, on, on top of, in, into, inside, over, under, as well as,
  along with, alongside, together with, followed by, accompanied by, side of, topped with, topped, served with, served,
  covered in, covered with, drizzled with, sprinkled with, smeared with, spread with, seasoned with, sweetened with,
  tossed with, tossed in, mixed with, mixed in, mixed into, filled with, stuffed with, dressed with, garnished with,
  cooked in, cooked with, fried in, fried with, sauteed in, sauteed with, prepared with, dipped in, wrapped in,
  added to, washed down with, washed it down with, washed down by, paired with, finished with,
  not much, not too much, not many, not too many, not a lot of, not only, not just`;

/** Starts the list of a dish's ingredients. */
export const COMPOSITION_CONNECTORS = `made with, made of, made from, made using, made out of, made up of, using,
  consisting of, consisted of, consists of, composed of, comprised of, containing, contained, including, included,
  which had, that had, by mixing, salad of`;

/** Says who ate and when. Also ends an item. */
export const NARRATION = `i, ive, im, id, we, weve, she, he, they, had, has, have, having, ate, eat, eaten, eating,
  drank, drunk, drinking, made, make, chose, bought, ordered, grabbed, got, enjoyed, consumed, tried, used,
  added, add, put, took, finished, fixed, opened, snacked on, munched on, was, were, is, are, am, be, been, did,
  went, came, got home, got up, felt, went for, went out for, stopped for, popped out for, went with, woke up, going to, want to, decided to, started with, log, please, think, guess,
  um, umm, uh, uhh, er, erm, hmm, oh, okay, ok, yeah, yes, you know, lets see, let me see, let me think, basically, actually,
  today, todays, tonight, yesterday, this morning, this afternoon, this evening, last night, that night, earlier, later, later on,
  afterwards, afterward, after that, finally, first, lastly, for breakfast, for brunch, for lunch, for dinner, for supper,
  for tea, for dessert, for pudding, for afters, for starters, for a snack, for snack, as a snack, as a side, as a starter,
  for a drink, to drink, to eat, to start, to finish, on the side, on top, on it, in it, with it, in between, to go,
  for my breakfast, for my lunch, for my dinner, for my snack, thats it, thats all, thanks, thank you`;

/** Starts a remark about the place, time or reason, which is kept only if it names a known food. */
export const CONTEXT_MARKERS =
  'for, at, from, to, while, because, since, when, after, before, during, by, which';

/** Starts a food that was not eaten. */
export const NEGATIONS = `without, w/o, minus, hold the, except, except for, instead of, rather than, skipped, not,
  didnt have, didnt eat, didnt add, didnt drink, did not have, did not eat, did not add, did not drink, left out, never had,
  didnt use, didnt put, did not use, dont eat, dont drink, do not eat, cant eat, cant have, cannot eat, avoided, avoiding,
  leave out, left off, picked off, omitted, removed, sans`;

export const SMALL_AMOUNTS = `a little, a little bit, a bit of, bit of, a tiny bit, a touch of, a hint of, a tad,
  a small amount, just a little`;

/** Carries no meaning at the start or end of an item. */
export const FILLER_WORDS = `some about around approximately roughly of the a an my our his her it its them that this these those there here so well just like
  maybe probably only too also all really very nice lovely delicious tasty quick simple usual another more other few bit
  myself me us each both together up down out off again either any breakfast brunch lunch dinner supper snack meal dessert
  morning afternoon evening night day time lunchtime dinnertime midday noon mid late hour pm oclock side left leftover
  nothing else what you do kind sort type home now no sorry wait mean course lot lots plenty way go
  hungry starving peckish thirsty tired busy back quite pretty still even much anything everything something`;

/** The last word of a dish whose name can list its fillings: "ham and cheese sandwich". */
export const DISH_WORDS = `sandwich sub wrap roll baguette panini toastie bagel biscuit muffin croissant mcmuffin burrito
  taco taquito quesadilla enchilada pie pasty quiche tart omelette frittata pizza soup stew casserole curry bake risotto
  smoothie parfait crumble cake bar cookie crisp dressing sauce dip juice drink cereal oatmeal pocket stuffing`;

/** The words that can come before "and" in the name of such a dish. */
export const FILLING_WORDS = `ham cheese egg bacon sausage chicken turkey beef steak pork lamb tuna salmon prawn meatball
  bean lentil pea leek potato tomato mushroom spinach broccoli carrot onion garlic vegetable fruit nut apple orange banana
  strawberry raisin oat honey lemon salt oil butter buttermilk cream`;

/** Names that contain a connector and may be missing from the catalogue. */
export const FIXED_NAMES = `sweet and sour, hot and sour, salt and vinegar, salt and pepper squid, surf and turf,
  bubble and squeak, cookies and cream, toad in the hole, pigs in blankets, corn on the cob, chicken a la king,
  mac and cheese, macaroni and cheese, fish and chips, bread and butter pudding, peanut butter and jelly, peanut butter and jam,
  roast dinner, sunday roast, english breakfast, cooked breakfast, fry up, take out, pot roast`;

export const SALAD_LEAF_WORDS =
  'lettuce spinach kale arugula rocket romaine iceberg watercress green leaf cabbage cucumber';
