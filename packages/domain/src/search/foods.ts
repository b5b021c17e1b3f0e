// Model-written, from no data set. Each food is a name key in the singular, without fillers, and
// with hyphens between its tokens. Only searches read it, so a change needs no rebuild.

/** Each group names one food, in English and then in French. */
export const SAME_FOOD = `
  bacon lardon lard | beef boeuf | blood-sausage black-pudding boudin | boar sanglier
  | chicken poulet volaille | chop cotelette | cold-cut charcuterie | duck canard magret
  | escalope cutlet schnitzel | frog grenouille | goose oie | guinea-fowl pintade | ham jambon
  | kidney rognon | lamb agneau | liver foie | marrow moelle | meat viande | meatball boulette
  | mutton mouton | pork porc cochon | quail caille | rabbit lapin | rib travers
  | ribeye entrecote | sausage saucisse | salami saucisson | sirloin faux-filet | snail escargot
  | sweetbread ris-veau | tenderloin filet-mignon | tongue langue | turkey dinde | veal veau
  | venison chevreuil cerf | wing aile | cheek joue | breast blanc-poulet | flank bavette

  | anchovy anchois | clam palourde vongole | cod cabillaud morue | crab crabe tourteau
  | crayfish ecrevisse | cuttlefish seiche | eel anguille unagi | fish poisson | haddock eglefin
  | hake merlu colin | herring hareng | lobster homard | mackerel maquereau | monkfish lotte
  | mullet rouget | mussel moule | octopus poulpe | oyster huitre | pike brochet | salmon saumon
  | scallop saint-jacques | seabass sea-bass loup-mer | seabream sea-bream bream daurade dorade
  | seafood fruit-mer | seaweed algue wakame | shrimp prawn crevette gambas | skate raie
  | squid calamari calamar encornet | swordfish espadon | trout truite | tuna thon
  | urchin oursin | whelk bulot

  | artichoke artichaut | asparagus asperge | avocado avocat | bean haricot | beet beetroot betterave
  | broccoli brocoli | cabbage chou | carrot carotte | cauliflower chou-fleur | celery celeri
  | chickpea pois-chiche | chicory endive | corn mais | cucumber concombre | eggplant aubergine
  | fennel fenouil | garlic ail | leek poireau | lentil lentille | lettuce laitue | morel morille
  | mushroom champignon | onion oignon | parsnip panais | pea pois | pepper poivre poivron
  | pickle cornichon | porcini cepe | potato patate pomme-terre | pumpkin squash potiron courge
  | radish radis | rocket arugula roquette | sauerkraut choucroute | shallot echalote
  | spinach epinard | sweet-potato patate-douce | tomato tomate | truffle truffe tartufo
  | turnip navet | vegetable legume | watercress cresson | zucchini courgette

  | almond amande | apple pomme | apricot abricot | banana banane | blackberry mure
  | blackcurrant cassis | blueberry myrtille | cashew cajou | cherry cerise | chestnut chataigne marron
  | coconut coco | date datte | fig figue | grape raisin | grapefruit pamplemousse
  | hazelnut noisette | lemon citron | lime citron-vert | lychee litchi | mango mangue
  | peach peche | peanut cacahuete arachide | pear poire | pineapple ananas | pistachio pistache
  | plum prune | pomegranate grenade | prune pruneau | quince coing | raspberry framboise
  | rhubarb rhubarbe | strawberry fraise | walnut nut noix | watermelon pasteque

  | basil basilic | caper capre | chili chilli piment | chive ciboulette | cinnamon cannelle
  | coriander cilantro coriandre | dill aneth | ginger gingembre | herb herbe | honey miel
  | jam confiture | lemongrass citronnelle | maple erable | mint menthe | mustard moutarde
  | oil huile | parsley persil | rosemary romarin | saffron safran | salt sel | soy soja
  | sugar sucre | thyme thym | vanilla vanille | vinegar vinaigre

  | butter beurre | cheese fromage formaggi | cream creme | egg oeuf | goat chevre | milk lait
  | omelet omelette | parmesan parmigiano | whipped-cream chantilly | yogurt yoghurt yaourt

  | bread pain | buckwheat sarrasin | fries french-fries chips frite | mash mashed puree
  | noodle nouille | oat avoine | pasta pates | rice riz | semolina semoule | sourdough levain
  | toast tartine | wheat ble

  | bao baozi | bibimbap bibimbab | bobun bo-bun | banhmi banh-mi | broth bouillon
  | burger hamburger | curry cari | dal dahl dhal daal | dimsum dim-sum
  | dumpling raviole gyoza jiaozi mandu momo | falafel felafel | fritter beignet accra
  | hotdog hot-dog | hotpot hot-pot fondue-chinoise | hummus humus houmous hoummous
  | kebab kebap doner | lasagna lasagne | padthai pad-thai | platter planche plateau
  | poke pokebowl | salad salade | sandwich casse-croute | samosa samoussa
  | shakshuka chakchouka | shawarma chawarma | skewer brochette yakitori | soup soupe potage veloute
  | spring-roll egg-roll nem rouleau-printemps | stew ragout mijote | tabbouleh taboule
  | tagine tajine | tartar tartare | borscht bortsch | gazpacho gaspacho | pizza pizzeria

  | cake gateau | candy bonbon | chocolate chocolat | cookie biscuit | custard creme-anglaise flan
  | doughnut donut | french-toast pain-perdu | gingerbread pain-epices | ice-cream gelato glace
  | macaroon macaron | pancake crepe | pastry patisserie viennoiserie | pie tart tarte tourte tartelette
  | rice-pudding riz-lait | shortbread sable | sherbet sorbet | turnover chausson | waffle gaufre
  | millefeuille mille-feuille | floating-island ile-flottante | bakery boulangerie

  | beer biere | bubble-tea boba | cider cidre | coffee cafe | drink boisson | juice jus
  | hot-chocolate chocolat-chaud | lemonade limonade citronnade | rum rhum | tea the | wine vin

  | barbecue bbq | braised braise | breaded pane | breakfast petit-dejeuner | fried frit
  | gluten-free sans-gluten | grilled grille grillee grillade | homemade fait-maison | organic bio
  | poached poche | raw cru | roast roasted roti | salted sale | scrambled brouille
  | smoked fume fumee | spicy epice epicee piquant | steamed vapeur | stuffed farci farcie
  | vegan vegetalien vegane | vegetarian veggie vegetarien vegetarienne | green vert verte
  | red rouge | white blanc blanche | black noir noire | asian asiatique`;

/** A craving for the first food is met by any of the others, but not the other way round. */
export const KINDS_OF_FOOD = `
  dessert cake tarte tart tartelette ice-cream doughnut waffle cookie custard rice-pudding
    french-toast floating-island millefeuille macaron tiramisu brulee profiterole baklava mochi
    mousse-chocolat panna-cotta crumble clafoutis eclair paris-brest baba pavlova meringue
    cannoli churro canele madeleine kouign-amann nata pudding sundae dorayaki creme-caramel
    apple-pie crepe-sucre crepe-suzette crepe-chocolat crepe-caramel cafe-gourmand
  | cake cheesecake brownie fondant moelleux financier cupcake muffin fraisier foret-noire
  | tarte tatin
  | ice-cream sorbet
  | pastry croissant pain-chocolat chocolatine brioche chausson eclair millefeuille kouign-amann
    chouquette paris-brest tartelette
  | bread baguette focaccia naan pita bagel brioche ciabatta
  | pancake galette blini
  | pasta spaghetti penne tagliatelle linguine rigatoni trofie lasagna ravioli carbonara gnocchi
    fettuccine pappardelle fusilli macaroni tortellini cannelloni orecchiette bucatini paccheri
    coquillette cacio-pepe
  | noodle ramen udon soba pho padthai bobun japchae yakisoba laksa lamian chow-mein vermicelle
  | dumpling wonton dimsum xiaolongbao pierogi varenyky khinkali ravioli-chinois
  | rice risotto paella biryani bibimbap donburi pilaf chirashi thieboudienne
  | sushi maki sashimi nigiri chirashi temaki california-roll
  | soup broth pho bisque bouillabaisse minestrone gazpacho harira chorba borscht tom-yum chowder
  | stew bourguignon blanquette cassoulet tagine goulash pot-feu daube coq-vin mafe carbonnade
  | curry korma masala vindaloo massaman butter-chicken rendang
  | burger cheeseburger smashburger
  | sandwich panini croque banhmi bagel wrap hotdog jambon-beurre
  | pizza calzone margherita
  | salad tabbouleh coleslaw fattouche som-tam
  | kebab shawarma gyros durum
  | steak ribeye sirloin flank onglet rumsteck chateaubriand cote-boeuf
  | beef steak bourguignon bulgogi wagyu
  | pork tonkatsu chashu porchetta
  | chicken karaage coq-vin
  | sausage merguez chorizo andouillette chipolata bratwurst
  | meat beef pork lamb veal chicken duck sausage rabbit meatball
  | fish salmon tuna cod seabass seabream trout sardine mackerel monkfish hake haddock herring
    swordfish sole turbot eel anchovy ceviche
  | seafood oyster mussel shrimp lobster crab scallop clam squid octopus langoustine whelk urchin
  | cheese camembert brie comte roquefort reblochon raclette fondue-savoyarde tartiflette aligot
    burrata mozzarella parmesan gorgonzola feta halloumi cheddar chevre paneer cheeseburger
  | egg omelet shakshuka frittata
  | mushroom porcini morel girolle shiitake
  | potato fries dauphinois
  | vegetarian vegan
  | coffee espresso expresso cappuccino latte macchiato americano mocha
  | tea matcha chai bubble-tea
  | drink coffee juice beer wine cider lemonade cocktail smoothie milkshake lassi
  | breakfast brunch granola porridge
  | asian chinese japanese vietnamese thai korean
  | couscous | taco | burrito | quesadilla | empanada | tapas | mezze | quiche | ratatouille
  | moussaka | tempura | tofu | kimchi | guacamole | nacho | bruschetta | carpaccio | terrine
  | foie-gras | gratin | souffle | fondue | okonomiyaki | tandoori | teriyaki | pesto | caramel
  | orange | olive | melon | quinoa | polenta | halal | miso`;
