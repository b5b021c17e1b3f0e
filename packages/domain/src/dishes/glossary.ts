/** Everyday food words in English and French, as name keys, so that either language finds a menu. */
const SAME_FOOD = `
  almond amande | apple pomme | bean haricot | beef boeuf | bread pain | butter beurre
  cabbage chou | cake gateau | carrot carotte | cheese fromage | cherry cerise | chicken poulet
  chocolate chocolat | cod cabillaud morue | coffee cafe | crab crabe | cream creme | duck canard
  dumpling raviole gyoza | egg oeuf | eggplant aubergine | fish poisson | fries frites | garlic ail
  goat chevre | ham jambon | hazelnut noisette | honey miel | lamb agneau | leek poireau
  lemon citron | lentil lentille | lobster homard | meatball boulette | mushroom champignon
  mussel moule | noodle nouille | octopus poulpe | onion oignon | oyster huitre | pancake crepe
  pasta pates | pear poire | pie tart tarte tourte | pork porc | potato patate | rabbit lapin
  raspberry framboise | rice riz | salad salade | salmon saumon | sausage saucisse
  shrimp prawn crevette | skewer brochette | snail escargot | soup soupe potage | spinach epinard
  squid calamar | strawberry fraise | tomato tomate | truffle truffe | tuna thon | veal veau
  vegetable legume | vegetarian vegetarien | waffle gaufre`;

const groups = SAME_FOOD.trim()
  .split(/[|\n]/)
  .map((group) => group.trim().split(" "));

/** Other whole words for the same food, and its singular. */
export function otherWordsFor(word: string): string[] {
  const singular = word.replace(/^(.{3,})[sx]$/, "$1");
  const group = groups.find((words) => words.includes(word) || words.includes(singular)) ?? [];
  const others = new Set([singular, ...group.flatMap((same) => [same, `${same}s`])]);
  return [...others].filter((other) => !other.startsWith(word));
}
