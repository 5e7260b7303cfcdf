import type { SystemCategoryId } from '@alcorte/domain/categories';

/**
 * Model-written and model-labelled names in the style of small businesses. Most have no trade
 * word: they teach the model what each kind of name sounds like.
 */
export const BUSINESS_NAMES: Partial<Record<SystemCategoryId, string>> = {
  food: `
    la buena vida, el buen comer, la docena del mar, el rinconcito, la esquina del sabor, los compadres
    el paisa, los primos, el charco de las ranas, la oveja negra, el gallo de oro, la gallina feliz
    el chivo loco, la jaiba brava, el pulpo enamorado, la perla del pacifico, el atun gordo, la sirena
    el callejon, la terraza, el jacal, la troje, el tejaban, la choza, el bodegon, la tasquita, el zaguan
    casa oaxaca, casa bella napoli, casa merlos, la nonna, il forno, la piazza, bella italia, la dolce vita
    mamma rosa, don giovanni, pomodoro, prosecco, parmigiano, toscana, la fontana, piccolo, cassatta
    le petit, chez marie, la maison, croissant, brioche, macaron, madeleine, bon appetit, fondue
    sakura, tokyo, osaka, kyoto house, nikkori, yakimeshi, yakitori, umami, wasabi, miso, maki, bento, koi
    dragon de oro, gran muralla, shanghai, hong kong, pekin, canton, seoul, kimchi, bao, pho, curry, masala
    tandoor, beirut, al andalus, libanes, el griego, la pampa, che boludo, patagonia sur, el churrasco
    picanha, rodizio, rib eye, sirloin, brisket, tomahawk, la res, bistec, suadero, tripa, chorizo, cecina
    chamorro, chicharron, machaca, discada, alambre, volcanes, gringas, campechano, panucho, salbute, pibil
    memela, chalupa, picadita, itacate, huitlacoche, chapulin, totopo, guacamole, frijol, tomatillo, pipian
    chipotle y limon, sal y pimienta, ajo y cebolla, pan y vino, maiz azul, lena y carbon, mar y tierra
    barriga llena, panza feliz, buen provecho, pa llevar, que rico, el tentempie, la glotoneria, la comilona
    la chingada, la santa sed, la cruda, la botica del mezcal, el trago, la bodeguita del medio, la cantinita
    el tarro, el barril, la choperia, lupulo, malta, hops, cheers, whisky, gin, mojito, cantarito, clamato
    la catrina, la adelita, la valentina, la malinche, la llorona, el mariachi, el charro, el ranchero
    la tapatia, la poblanita, la jarocha, el sonorense, el culichi, el mazatleco, el costeno, la huasteca
    aroma, grano, moka, taza, cappuccino, cold brew, cafeto, arabica, sorbo, infusion, dulce tentacion
    azucar, merengue, caramelo, chocolate, fresas con crema, mango loco, chamoyada, tostiloco, papas locas
    fries, nachos, toast, eggs, bacon, pancake, smash, hungry, tasty, spicy, crispy, the grill house
    garden table, fork, spoon, plato, cuchara, tenedor, sarten, caldero, anafre, brasero, tizon, ahumado
    dona pelos, dona chela, dona mary, don chuy, don taco, tia licha, mama lucha, los abuelos, el tio`,
  groceries: `
    la guadalupana, la providencia, la pasadita, la esquinita, la economica, el baraton, el ahorrito
    la canasta basica, la surtidora, el surtidito, mi tiendita, la ventanita, el granero, la cosecha
    el trigal, la espiga, la espiga de oro, el bolillo, la concha, el maizal, la mazorca, el novillo
    el torito carnes, la vaquita, el becerro, el cerdito, rancho fresco, del campo, la huertita, frutilandia
    frutimax, verdumex, carnimax, superette, mercadona, mercatodo, maxi, minimax, quick stop, express mart
    fresh market, kwik, la bodeguita, cervecentro, beer depot, agua inmaculada, agua pura, aquaclyva`,
  shopping: `
    chic, trendy, urban, vintage, denim, outfit, glamour, coqueta, divina, bonita, elegance, couture, atelier
    lingerie, underwear, swimwear, socks, kicks, footwear, leather, bags, caps, streetwear, concept store
    showroom, silver, gold, diamante, brillante, watch, charms, accessories, tecnomundo, compumax, celumania
    movilshop, icase, electromax, audio, gamer zone, pc factory, megatoys, hobby, comics, anime, kawaii
    todo a diez, mil cosas, chacharas, variedades, detallitos, sorpresas, envolturas, rosas y tulipanes
    girasol, orquidea, el lapiz, la goma, el cuaderno, copy center, print, mundo bebe, pequenos, chiquitines`,
  health: `
    sanare, vitalmed, medisur, biomed, integramed, cemed, unimed, promedic, salutem, vida sana, sanitas
    orthocenter, ortho, dentix, sonrie, blanco dent, oral care, implant, visual center, ocular, retina
    eye care, kinesio, fisiomove, physio, mente sana, psique, neuro, gineco, femme care, materna, uro
    onco, renal, gastromed, genetica, biolab, labcorp, analiza, imagen medica, radiodiagnostico, genericos`,
  'personal-care': `
    bella, bellisima, guapa, guapos, divas, glow, blush, blow dry, blonde, color bar, mechas, trenzas, curls
    gentleman, caballeros, el bigote, mustache, fade, the cut, old school cuts, pretty hands, polish, mani pedi
    zen, relax, armonia, serenity, namaste, shanti, prana, om, lotus, holistic, reformer, iron, muscle, power
    strong, titan, sparta, olimpo, athletic, performance, functional, cycle, indoor, burn, sweat, fight club
    burbujas, lavamatic, lavafacil, clean express, la espuma, wash and fold`,
  transport: `
    autocentro, servicar, multicar, carfix, autofix, motortech, speed, turbo, piston, bujia, balata, el cardan
    el volante, la rueda, ruedas, escape, diesel parts, tuning, racing, autoshine, carspa, lubriexpress
    frenomax, llantimundo, parkmex, easypark, park and go, citypark, via rapida, tramo, entronque, garita
    ride, driver, shuttle, transfer, cabs, mototaxi, rodando, pedal`,
  fuel: `
    servicio el cruce, servicio las torres, servicio la carretera, servicio periferico, serv el trebol
    servicios del bajio gas, gasomex, gasopro, gasoplus, petroplus, maxigasol, ultragas, energas, rendigas
    litros exactos, estacion el puente, estacion norte, parador, octanaje, fuelmex, grupo energetico`,
  housing: `
    el martillo, el clavo, la tuerca, el serrucho, la brocha, el candado, la llave, el foco, el tubo, el ladrillo
    ferromax, construmax, aceromex, maderama, pintumex, colorama, decorart, habitat, living, confort, descanso
    sofa, salas, closets, cocinas y banos, ceramica, hidraulica, tuberia, valvulas, sanitarios, garden center
    propiedades, realty, inmuebles, desarrollos, habitacional, torres del parque admon, lofts`,
  subscriptions: `
    notely app, taskly io, writer ai, photo editor pro, pdf tools, cloudsync, streamly, musicbox plus, getapp com
    vpnsecure, mailer io, hostly, domains, devtools inc, api credits, analytics io, scanner app, planner app
    meditation app, news digital, magazine, podcast plus, monthly plan, annual plan, renewal, technologies inc`,
  entertainment: `
    funland, diverticentro, mundo magico, aventura park, jumping, brincolin, kidsland, playland, game zone
    strike, bolerama, la carambola, vr world, realidad virtual, live, en vivo, producciones, stage, backstage
    rock, sinfonica, orquesta, ballet, opera, stand up, acceso, entradas, lucky, jackpot, fortuna, slots
    soccer, gol, liga, torneo, beisbol, racquet, rodeo, lienzo charro, plaza de toros, safari, cenote`,
  travel: `
    casa del mar, playa azul, costa maya, vista al mar, sol y arena, bahia, riviera, caribe, paradise, sunset
    grand plaza, royal, palace, residence, stay, rooms, apartments, bed and breakfast, guest house, eco lodge
    destinos, rutas, expediciones, explora, trotamundos, voyage, holidays, getaway, jet, avia, lineas unidas`,
  education: `
    centro educativo, centro escolar, sor juana, benito juarez ac, vasconcelos, piaget, freinet, waldorf, newton
    einstein, oxford, harvard, bilingue, americano ac, britanico, aleman ac, pequenos genios, mi mundo feliz
    saber, conocimiento, formacion, aula, mentor, tutor, matematicas, robotica, coding, lectura, letras`,
  pets: `
    firulais, lomito, lomitos, mi mejor amigo, cuatro patas, 4 patas, colitas felices, ladridos, bark, wag
    happy dog, dogtor, doglandia, petlandia, petit can, canes, gatitos, kitty, miauu, zoomascotas, fauna, animalitos`,
  utilities: `redes, conecta, netlink, fibranet, wisp, cablemax, telnet, comunicaciones, hidro, aguas del valle`,
  other: `
    comercializadora, grupo comercial, operadora, distribuidora, corporativo, servicios integrales, soluciones
    servicios profesionales, consultores, consultoria, asociados, promotora, proveedora, administradora
    negocios, empresarial, internacional, nacional, global, industrial, industrias, multiservicios, holding
    enterprises, company, group, mercadopago, mercado pago, paypal, clip, comercio, negocio, mi negocio, venta
    cobro, cargo, varios, terminal, punto de venta, agregador, hermanos, hnos, e hijos, despacho, abogados
    contadores, funeraria, logistica, proyectos, sistemas, ingenieria, publicidad, alianza, estrategias`,
};

/** Names and locations that any kind of business may carry, so they must predict nothing. */
export const NEUTRAL_NAMES = `
  centro, norte, sur, oriente, poniente, matriz, plaza, san jose, san juan, san miguel, san angel, santa fe
  santa maria, del valle, roma, condesa, polanco, coyoacan, tlalpan, satelite, lindavista, insurgentes, reforma
  universidad, revolucion, juarez, hidalgo, morelos, zaragoza, madero, independencia, constitucion, americas
  las palmas, los pinos, las torres, las fuentes, lomas, cumbres, jardines, bosques, la paz, el sol, la luna
  la estrella, el aguila, el roble, imperial, real, moderna, nueva, express, galerias, andares, angelopolis
  antea, altabrisa, perisur, interlomas, cdmx, ciudad de mex, mexico, mx, gdl, mty, qro, puebla, leon, merida
  toluca, cancun, tijuana, zapopan, monterrey, guadalajara, veracruz, oaxaca, chihuahua, del bajio, del golfo`;
