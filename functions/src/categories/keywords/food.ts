import type { KeywordTable } from './types';

export const FOOD_KEYWORDS: KeywordTable = {
  food: {
    leading: `
      res, rte, rst, rt, caf, taq, past, pizz, hamb, ff, fast food, com rap, bk, mcd, mc donald*
      dq, alsea, cmr, operadora vips, premium restaurant brands, prb, franquicias alsea, gastrosur
      italcafe, especialistas en restaurantes, wings, la parroquia, los bisquets, el cardenal
      el bajio, contramar, pujol, quintonil, rosetta, maximo bistrot, lardo, sonora prime, mochomos
      harrys, cuerno, animal masaryk, puerto madero, la docena, la no 20, la unica, la imperial
      porfirios, rosa negra, nicoletta, cambalache, quebracho, el diez, rincon argentino
      loma linda, suntory, nobu, moshi moshi, benihana, teriyaki san, sushi factory, tokai, nagaoka
      daikoku, mikado, sumo, el japonez, hong king, asian bay, pei wei, qin, wok to walk
      50 friends, cancino, la posta, il fornaio, vapiano, california pizza, mamma mia, sbarro
      pizza amore, perro negro, chuck e cheese, el huequito, orinoco, los parados, el borrego viudo
      el vilsito, los gueros, el pata, taco palenque, taco naco, los arcos, la cevicheria
      el cabanna, cabanna, panama, los generales, el gran pastor, el rey del cabrito, la nacional
      el papalote, los cabritos, las aliadas, karne garibaldi, la chata, santo coyote
      la casa de los abuelos, los almendros, la chaya maya, los trompos, eladios, wayane, messinas
      bostons, 100 natural, cien por ciento natural, giornale, green grass, day light salads
      freshii, ojo de agua, mora mora, jugos acapulco, boca juniors, la buena barra, texas ribs
      texas roadhouse, tony romas, tgi fridays, fridays, ruths chris, capital grille, mortons
      fogo de chao, mr pampas, brasil 2000, la vaca argentina, angus, beer factory, la chilanguita
      la cerveceria, salon corona, sierra madre brewing, senor frogs, carlos n charlies, bubba gump
      margaritaville, five guys, fatburger, smashburger, butcher & sons, sixties, burger bar
      hamburguesas al carbon, arbys, sonic drive, del taco, panera, chipotle, sweetgreen
      pret a manger, raising canes, jersey mikes, jamba, peets, dutch bros, auntie annes, wetzels
      grubhub, postmates, deliveroo, glovo, just eat, pedidosya, ifood, parrot, foodology, la borra
      la flor de cordoba, juan valdez, finca santa veracruz, el jarocho, blend station, chiquitito
      buna, quentin, almanegra, etrusca, gloria jeans, bola de oro, dvolada, coffee bean, gong cha
      chatime, teavana, teadd, chai, caravanserai, te latte, kyoto, maque, garabatos, sacher
      la esperanza, lecaroz, la ideal, pastelerias lety, lety, marisa, neufeld, ok pasteleria
      suspiros, tere cazola, la zarza, el molino, montparnasse, paulette, bonanza, mozart, da silva
      panmedio, santa clara, holanda, bing, roxy, chiandoni, tepoznieves, neve gelato, amorino
      cold stone, yogen fruz, yogurtland, ben & jerrys, frody, sultana, dolphy, michoacana
      sanborns cafe, mister donut, randys donuts, pastes kiko*, el pollo pepe, pollos rio
      pollo brujo, pollo campero, el pechugon, wing daddys, wings factory, chazz, la lucha
      la casa del waffle, la crepe, crepes & waffles, kleins, los canarios, azul historico
      el mayor, los danzantes, la gruta, arroyo, el hidalguense, la polar, el pescadito
      mi gusto es, los delfines, cabo grill, el negro, la cabana, la casona, sodexo comedor
      aramark, eurest, areas mexico, mera aeropuertos, tst, resto, operadora de franquicias
      restaurantes admx, tradicion en pastelerias, junior foods, grupo hunan, hunan
      grupo anderson*, grupo costeno, grupo carolo, carolo, eno, niddo, fonda fina, el pialadero
      la i latina, los 3 garcia, la matera, la estancia argentina, la cabrera, la rural, el almacen
      el asador, la bocha, la mansion, la vicenta, la crianza, la 20, la numero 20, la chismosa
      la chapultepec, la bipo, la destileria, el lago, el mexicano, los panchos, los cocuyos
      los chupas, el kalifa, el caminero, el faraon, el naranjito, el charco, los tarascos
      don eraki, el gallito, la onda, el paisa, la panga, la trainera, los jarochos, don capitan
      el sinaloense, la lorena, la tecla, toscano, lucca, prosecco, bice, ilios, mythos, zibu
      taboo, funky geisha, tora, negroni, parole, sylvestre, aitana, chambao, ryoshi, zeru
      blanco castelar, ling ling, sakura, nikkori, yamato, yamasan, yamamoto, sr tanaka
      senor tanaka, kampai, tai pak, okuma, genki, obento, rock n wok, mr chow, sirloin, shakeys
      charly pizza, pizzas plaza, deliciosa pizza, capricciosas, mr brown, muncher, wingman
      vancouver wings, hot wings, rockin wings, bariloche, los gigantes, el torito, super pollo
      bocatto, panio, bread, breadco, paris croissant, la artesa, pasteko, la era, tentaciones
      caramelo, alkazar, dulce vida, la postreria, crepisima, crepe corner, cluny, hielato, yogoup
      nutry yogurt, frutal yogurt, picard, turin, jugo juice, lynis, martins, el mirador, la pagoda
      los girasoles, los milagros, villa maria, saks polanco, san angel inn
      hacienda de los morales, butcher and sons, areas aeropuerto, sodexo, blue bottle, starbuck
      mccafe, deprizza, pizza rika, cheese pizza, la fabbrica, la bikina, casa mexico, el parnita
      meroma, sud 777, nicos, el turix, los paisas, el tizon, el remolkito, tacos frontera
      tacos atarantados, la pitahaya, forever vegano, frutos prohibidos, peltre, la buena tierra
      marie callender*, buffalo wild, chuck e, capital grill, el pollo feliz, pollo y mas
      pollo maton, pollo sinaloa, pollos gus, super pollos, rosticeria santa cruz, mr pollo, kokoro
      sushi go, sushi express, sushi zone, sushitto, ichiban, hello sushi, japantown, rokai, makoto
      deigo, taro, morimoto, hotaru, yoru, tori tori, kura, wanwan, mog, galanga, china town
      china wok, china bistro, lung fung, la bella italia, la piccola, italianis, la dolce vita
      macelleria, belfiore, la lanterna, quattro, sartoria, vecchio, la provoleta, el hornero
      don asado, patagonia grill, la querencia, caesars, mision 19, la diferencia, los compas
      el mazateno, la guerrerense, manzanilla, deckmans, finca altozano, pangea, koli, la catarina
      el lindero, el jonuco, la torrada, gallo 71, la felix, mochomo, los hidalgos, el tio
      los cavazos, la bonne, anita li, i latina, la tequila, los otates, cuartos de kilo
      el abajeno, casa bariachi, la gorda, fonda cholula, el mural de los poblanos, casa reyna
      los manteles, casa oaxaca, criollo, la pigua, la tradicion, mansion merida, hermana republica
      la negrita, la habichuela, lorenzillos, navios, freds, el fish fritanga, los aguachiles
      el fogon, ah cacao, la europea cafe, cafe el jarocho, cafe la habana, cafe de tacuba
      cafe emir, cucurucho, cardinal, borola, camino a comala, boicot, freims, qualia
      starbucks reserve, black coffee, la flor de michoacan, la nueva michoacana, helados dolphy
      helados vida, danesa 33, yogurt moyo, sweet frog, llaollao, mr sandwich, sandwich king
      la baguette, city salads, ensaladett, trico, la vasconia, la gran via, pasteleria suiza
      los tulipanes, la mariposa, la casita del pastel, dulce de leche, mrs fields, crumbl
      la divina comedia, las chalupitas, las costillas, las quince letras, las gaoneras
      los sifones, los arbolitos, los molcajetes, los equipales, los comales, los magueyes
      los vitrales, hmshost, host international, ssp, paradies, compass group, vendomatica, nayax
      bio box, olaclick, getjusto, wansoft, soft restaurant`,
    qualifier: `
      restaurante bar, rest bar, uber eats, didi food, food court`,
    trade: `
      rest, restau*, restoran, restorant*, ristorante, restobar, rappi, eats, taqueri*, taq, taco
      takos, taquito, taquiza, taquero, fonda, fondita, loncheri*, lonche, cenaduria, merendero
      comedor, cocina economica, cocina, comida, antojito, antojeria, antojo, garnacha*, torta
      torteria, tamal, tamaleria, pozole*, menuderia, menudo, birria, birrieria, barbacoa, carnitas
      cochinita, gordita, quesadilla, quekas, sope, tlayuda, cemita, enchilada, flauta, burrito
      burros, tostada, mollete, pambazo, empanada, pastes, arepa, elote, esquite, caldo, pancita
      mixiote, cabrito, arrachera, asadero, asador, asado, carne asada, asadas, parrilla
      parrillada, brasa, al carbon, al pastor, grill, steak*, bbq, smokehouse, ribs, costillas
      rosticeri*, rostizado, rosti, pollo asado, pollos, chicken, alita, wings, boneless, burger*
      burguer*, hamburgues*, hot dog, dogos, jocho, pizza, pizzeri*, pizzas, trattoria, osteria
      cucina, pasta, forno, marisco, marisqueri*, ostioneria, cevich*, aguachile, cocteleria
      coctel, camaron*, seafood, oyster, sushi, ramen, teriyaki, teppan*, izakaya, wok, poke
      noodle, dumpling, thai, kebab, shawarma, falafel, gyros, paella, tapas, bistro, bistrot
      brasserie, buffet, diner, eatery, kitchen, food, gastro, gastronom*, gastrobar, culinari*
      banquete, catering, desayuno, almuerzo, brunch, lunch, breakfast, sandwich*, baguet*, bagel
      panini, deli, ensalada, salad, cafe, caffe, cafeteri*, cafecito, cafeina, coffee, coffe
      kaffee, espresso, barista, roasters, tostador, capuccino, latte, tisana, casa de te, boba
      matcha, bubble tea, jugo, jugueria, juice, licuado, smoothie, frappe, fuente de sodas
      aguas frescas, helad*, neveri*, nieve, paleteri*, paleta, gelat*, ice cream, raspado, yogurt
      frozen, creperi*, crepa, crepe, waffle*, hot cakes, churreri*, churro, donas, donut
      marquesita, pasteleri*, pastel, reposteri*, postre, patisserie, boulangerie, bakery, cake
      cupcake, cheesecake, brownie, cookie, galleteria, chocolateria, snack, botanero, botana, bar
      cantina, cerveceri*, cerveza artesanal, pub, taberna, tavern, mezcaleri*, pulqueri*, chelas
      cheleria, michelada, miches, beer, brewing, brewery, taproom, cocktail, drinks, wine bar
      lounge, alimentos y bebidas, a y b, ayb, vending, sazon, guisado, chicharroneria, lechon
      tlacoyo, takeri*, burgues*, carnes asadas, carnes en su jugo, choperia, serv de alimentos
      servicio de alimentos, servicios alimenticios, operadora de alimentos, alimentos rapidos
      alimentos preparados, pescados y mariscos, fast food, foodtruck, makis, yakimeshi, kimchi
      korean bbq, dim sum, pho, curry, hummus, fondue, raclette, paninos, focaccia, pizzeta
      lasagna, milanesa, choripan, churrasc*, rodizio, picanha, cortes finos, rib eye, brisket
      suadero, cecina, machaca, discada, panucho, salbute, memela, chalupa, gringas, sincronizada
      guajolota, atole, bunuelo, pretzel, croissant, macaron, muffin, pancake, pays, gelatina, flan
      fresas con crema, chamoyada, tostiloco, papas fritas, french fries, nachos, hotdog
      perros calientes, cafeto, cafetal, cafetin, kafe, koffee, coffeeshop, teahouse, tea house
      cold brew, cervecera, cerveceros, birreria, biergarten, brew, cantarito, clamato, clamateria
      mojito, mixolog*, speakeasy, sports bar, saloon, bodegon, tasca, comedero, desayunador
      cocinita, sabores, piqueos, ceviche, ostion, ostras, almeja, jaiba, pescadito, taqueando
      burro percheron, wing, pollo frito, pollos asados, pollo loco, rosticero, sopas
      caldos de gallina, dining, bites, bowls, cuisine, cookhouse, creamery, sweets, dessert
      pastry, yogur, froyo, maquinas expendedoras, chilaqu*, huarache, ostreria, panque*
      jugoterapia, caf, pizz, hamb, itacate, agachados, bionico, tapioca, escamocha, gaspacho
      tejuino, tepache, pulque, mezcalito, dorilocos, chicharrin, esquiteria, eloteria, chamoy
      frappuccino, malteada, milkshake, bolis, jericalla, tiramisu, roles de canela, cinnamon
      strudel, alfajor, pupusa, tequeno, cachapa, baleada, calzone, piadina, gnocchi, risotto
      spaghetti, fettuccin*, tempura, udon, yakitori, onigiri, gyoza, baos, hot pot, chop suey
      comida china, comida corrida, comida casera, cortes y vinos, cortes argentinos, tampiquena
      mulitas, vampiros, costras, tacos de canasta, chimichanga, fajita, papa asada, papas locas
      pollo rostizado, pollo a la lena, lechoncito, tatemado, zarandeado, tostadas, coctelitos
      callo de hacha, campechana, pescadilla, almejas, mariscada, caguamanta, cahuamanta, corunda
      uchepo, zacahuil, bocoles, picadas, pellizcada, ahogadas, migadas, enfrijolada, entomatada
      omelet*, huevos rancheros, hotcake, acai, tisanas, infusiones, teteria, kombucha
      cafe de olla, cafes, coffee bar, bake, bakeshop, bakehouse, pizza bar, gastropub, beer garden
      cerveceria, vermuteria, enoteca, cantinita, bar y grill, roadhouse, chophouse, rotisserie
      delicatessen, canteen, cafeteria, taco shop, burger joint, food hall, dark kitchen
      alimentos y beb*, franquicias de alimentos, alimenticia, propina, gluten free, cafebreria
      panaderia y cafe`,
    hint: `
      sabor, sabroso, delicia, rico, fogon, comal, molcajete, metate, cazuela, olla, jarro, jarrito
      lena, carbon, humo, fuego, horno, maiz, nopal, chile, salsa, mole, aguacate, limon, canela
      cacao, vainilla, cilantro, epazote, habanero, jalapeno, pimienta, oregano, albahaca, olivo
      agave, mezcal, tequila, terraza, rincon, meson, palapa, patio, cabana, barra, rooftop
      gourmet, bocado, mordida, gloton, tragon, gordo, compadre, comadre, abuela, pastor, trompo
      pollo, pulpo, marlin, fish, pescador, muelle, cochi*, puerco, cerdo, borrego, vaca, toro
      gaucho, argentin*, italian*, japones*, china, chino, oriental, yucatec*, oaxaquen*
      sinaloense, norteno, jarocho, veggie, vegan*, bowl, roll, tea, bebida, alimento, crunch, bite
      yummy, sweet, dulce, chef, mesa, ahogada, tasca, paisa, chilango, sabrosa, sabrosito, rica
      delicioso, antojos, hambre, barriga, panza, provecho, comer, come, comelon, glotoneria
      cuchara, tenedor, plato, sarten, caldero, anafre, brasero, tizon, ahumado, jacal, troje
      choza, zaguan, callejon, rinconcito, fogata, lumbre, chamorro, chorizo, chicharron, tocino
      frijol, totopo, guacamole, chipotle, chiltepin, picante, enchilado, tomate, ajo, cebolla
      menta, mango, coco, fresa, durazno, azucar, chocolate, moka, taza, aroma, grano, sorbo, trago
      tarro, barril, lupulo, malta, copa, chela, cheve, whisky, gin, catrina, adelita, mariachi
      nonna, piazza, napoli, toscana, pomodoro, dolce, mamma, chez, maison, tokyo, tokio, osaka
      umami, wasabi, miso, maki, bento, dragon, shanghai, hong kong, pekin, canton, asia, asian
      korea*, pampa, sirena, atun, salmon, crab, shrimp, lobster, pirata, marinero, gallina, chivo
      buey, becerro, pig, porky, beef, fries, toast, bacon, smash, hungry, tasty, spicy, crispy
      eat, table, healthy, panda, cerv, culichi, sonorense, tapatia, poblana, maguey, exquisito
      esquisito, sabrosura, antojadizo, tentempie, botanas, merienda, convite, festin, banquito
      comilon, panzon, tragadero, mordisco, bocadito, probadita, cucharon, molinito, chilito
      elotito, parrillero, cocinero, cocinera, mayora, marchanta, recetas, sobremesa, casero
      caserita, jarocha, huasteca, huasteco, michoacano, hidalguense, tapatio, costeno, costena
      ranchero, ranchito, rancho, potrero, corral, establo, herradero, tejaban, enramada, palapita
      terracita, azotea, barrita, jicara, tinajas, barrica, brindis, cruda, resaca, borracho
      borracha, tequilera, mezcalero, pavo, pato, conejo, codorniz, chapulin`,
  },
};
