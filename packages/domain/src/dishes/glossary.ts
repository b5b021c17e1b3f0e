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
  vegetable legume | vegetarian vegetarien | waffle gaufre
  beer biere | wine vin | spicy epice piquant | hummus humus houmous | shawarma chawarma
  shakshuka chakchouka`;

/** A craving for the first word is met by any of the others, but not the other way round. */
const KINDS_OF_FOOD = `
  pasta spaghetti penne tagliatelle linguine rigatoni trofie lasagne lasagna ravioli carbonara
  noodle ramen udon soba pho padthai bobun japchae
  dessert cake gateau cheesecake tiramisu brulee fondant profiterole flan brownie baklava mochi`;

const groupsOf = (text: string) =>
  text
    .trim()
    .split(/[|\n]/)
    .map((group) => group.trim().split(" "));

const sameFood = groupsOf(SAME_FOOD);
const kindsOfFood = groupsOf(KINDS_OF_FOOD);

/** Other whole words that would meet the same craving, its singular among them. */
export function otherWordsFor(word: string): string[] {
  const singular = word.replace(/^(.{3,})[sx]$/, "$1");
  const names = sameFood.find((words) => words.includes(word) || words.includes(singular));
  const same = names ?? [singular];
  const kinds = kindsOfFood.find(([kind = ""]) => same.includes(kind)) ?? [];
  const others = new Set([...same, ...kinds].flatMap((other) => [other, `${other}s`]));
  return [...others].filter((other) => !other.startsWith(word));
}
