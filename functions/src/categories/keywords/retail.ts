import type { KeywordTable } from './types';

export const RETAIL_KEYWORDS: KeywordTable = {
  shopping: {
    leading: `
      palacio, el palacio, ph, fabricas de francia, del sol, la marina, chapur, sanborns hnos, saks
      macys, nordstrom, ross, marshalls, tj maxx, burlington, jcpenney, kohls, dillards
      el corte ingles, primark, dollar tree, five below, c&a, cya, gap, mango, guess, abercrombie
      benetton, brooks brothers, nautica, polo ralph, ralph lauren, dockers, wrangler, oggi, furor
      lob, julio, ivonne, marsel, vanity, studio f, bimba y lola, adolfo dominguez
      purificacion garcia, carolina herrera, michael kors, coach, kate spade, louis vuitton, gucci
      prada, dior, chanel, hermes, burberry, ferragamo, armani, cartier, tiffany, tous, montblanc
      swatch, fossil, cristal joyas, nice, todomoda, isadora, parfois, claires, cloe, westies
      milano, melody, optima, promoda, mens factory, roberts, high life, vittorio forti, yale
      quarry, sexy jeans, women secret, womens secret, intimissimi, calzedonia, fiorentina, skiny
      carters, baby creysi, campanita, andrea, cklass, impuls, pakar, 3 hermanos, tres hermanos
      b hermanos, la ribera, capa de ozono, brantano, prada mx, steve madden, nine west, aldo shoes
      dr martens, timberland, hush puppies, panam, charly, taf, the athletes foot, invictus, lust
      stax, foot locker, puma, fila, asics, hoka, on running, columbia, the north face, north face
      patagonia, oakley, ray ban, new era, gymshark, alo yoga, sportico, innova sport, samsonite
      totto, chenson, sony, lg, dell, hp, lenovo, asus, acer, motorola, oppo, bose, jbl, dyson
      whirlpool, mabe, doto, pcel, ddtech, digitalife, intercompras, abasteo, mobo, master
      game planet, gameplanet, gamers, gamestop, ofix, tony, dabo, marchand, hiperlumen, scribe
      julio cepeda, distroller, mattel, hasbro, funko, build a bear, disney store, toys r us
      yoyoso, daiso, ilahui, flying tiger, prichos, solo un precio, galerias el triunfo
      telas junco, natura, avon, mary kay, jafra, oriflame, amway, mac cosmetics, kiehls, loccitane
      the body shop, lush, yves rocher, kiko milano, nyx, dax, fraiche, bellisima, wish, banggood
      dhgate, asos, farfetch, stockx, gotrendier, dafiti, ebay o, enviaflores, lolaflora
      mercadolibre, ml, mktplace, veerkamp, casa veerkamp, gonher music, top music, hermes music
      dhl, fedex, estafeta, ups, redpack, paquetexpress, 99 minutos, correos de mexico, zap, joy
      pap, dptal, alipay, c a, c y a, operadora omx, itx, axo, grupo axo, multibrand, baseco
      tennix, grupo marti, modatelas, almacenes garcia, shasa, sfera, tommy, aerie, bbw, cos, arket
      springfield, cortefiel, scalpers, allsaints, diesel jeans, true religion, psycho bunny
      express factory, rapsodia, maja, ferrioni, pirma, wilson, speedo, salomon, merrell
      cat footwear, birkenstock, havaianas, ugg, camper, clarks, cuadra, quirelli, dione, coloso
      bizarro, daniel espinosa, uno de 50, casio, citizen, garmin, gopro, dji, canon, nikon
      logitech, anker, realme, oster, t fal, victorinox, kipling, jansport, yeti, stanley, sanrio
      ulta, sally, the beauty box, blush bar, loreal, lancome, clinique, yuya, bissu, marykay
      fuller, arabela, ali express, alibaba, jd sports, dicks, academy sports, hobby lobby
      michaels, bestbuy, b&h, newegg, meli, calz, art dep*, modas, hm, uterque, ccp
      almacenes anfora, tiendas garcia, gran chapur, dorians, mas bodega, hemsa, super telas, bayon
      assis, la parisina, mega moda, shoes collection, zapaterias leon, calzzapato, kelder
      total sport, sport palace, oferta shoes, mundo terra, castalia, incognita, megashoes, sarkany
      andre badi, nice joyeria, oro laminado, joyas, relojes, berger, peyrelongue, ultrajewels
      ultrafemme, perfumes club, zermat, stanhome, lbel, esika, belcorp, yanbal, kiko, oshkosh
      baby outlet, bebe mundo, mini burbujas, tutto, jennyfer, lola casademunt, koaj, zingara
      pcdomino, zegucom, mi pc, grupo decme, xtremepc, spartan geek, amazon mx, mercado shops
      tiendanube, kichink, bodega de remates, todo de a, el mundo de a 3, china city, plaza china`,
    qualifier: `
      zapateria, joyeria, papeleria, jugueteria, merceria`,
    trade: `
      amazon, amzn, mercadolibre, aliexpress, shein, temu, marketplace, boutique, bout, btq
      departamental, tienda departamental, almacenes, outlet, bazar, ropa, moda, fashion, clothing
      apparel, wear, jeans, vestido, trajes, camisa, camiseria, playera, uniforme, lenceria
      corseteria, boneteria, novias, textil*, confeccion*, sastreria, zapat*, calzado, shoes
      sneaker, tenis, botas, huaracheria, sombrer*, gorras, bolsas, bolsos, mochila, peleteria
      marroquineria, accesorio, bisuteria, joyer*, joya, jewel*, plateria, relojer*, reloj, perfum*
      fragancia, cosmetic*, maquillaje, regalo, gift, novedades, curiosidades, artesania, souvenir
      juguet*, toys, coleccionable, papeler*, papel, utiles, copias, imprenta, impresion*, telas
      estambre, manualidades, floreri*, floristeria, florist, flowers, globos, pinata, articulos
      electronic*, electrodomestico, linea blanca, computo, computador*, computacion, celular
      gadget, fundas, deportes, articulos deportivos, instrumentos musicales, discos, tabaqueria
      vape, sex shop, importaciones, importadora, paqueteria, mensajeria, bebes, retail
      tienda en linea, tienda online, ecommerce, concept store, showroom, couture, denim, outfit
      swimwear, trajes de bano, ropa interior, calcetin*, pijama, blusa, pantalon*, sueter*
      guayabera, disfraces, bordados, footwear, sandalia, zapatilla, cinturon*, carteras, maletas
      aretes, anillos, lentes de sol, sunglass*, productos de belleza, beauty supply, peluche
      didacticos, comics, hobby, hobbies, inciensos, cristaleria, antiguedades, fotografia
      fotoestudio, ciber, copy, copiado, print, serigrafia, toner, cartuchos, consumibles, laptops
      telefonos celulares, audio, bocinas, articulos de fiesta, desechables, arreglos florales
      floral, sporting goods, plaza de la tecnologia, tienda deportiva`,
    hint: `
      shop, store, shopping, tda, mall, baby, kids, tech, compu*, cell, phone, foto*, piel, plata
      oro, collection, closet, style, design, diseno, mayoreo, ventas, detalles, flor, sport
      online, import*`,
  },
  health: {
    leading: `
      far, fcia, fcias, farm, benavides, san pablo, similares, simi, dr simi, f del ahorro, fahorro
      farmatodo, farmacon, farmapronto, farmavalue, klyns, fesa, cvs, walgreens, boots, chopo, lapi
      jenner, polab, azteca laboratorio, carpermor, moreira, swisslab, orthin, biomedica, quest
      laboratorios ruiz, centro medico abc, abc observatorio, hosp, tecsalud, zambrano hellion
      san angel inn hospital, doctors hospital, puerta de hierro, mac hospital, amerimed, hospiten
      sanatorio, sala uno, conde de valenciana, novavision laser, dentalmas, la clinica dental
      moons, invisalign, mas vision, masvision, lentesplus, lentematic, for eyes, terapify, yana
      betterhelp, herbalife, omnilife, super naturista, supernaturista, super soya, supersoya
      iherb, birdman, vitamin shoppe, ortopedia mostkoff, dr, dra, doc, lab, labs, opt, cons, clin
      med, psic, cd, nut, hgo`,
    qualifier: `
      dental, dentista, odontolog*, dermatolog*, pediatr*, ginecolog*, fisioterap*, cardiolog*
      oftalmolog*, oncolog*, cancerolog*, neurolog*`,
    trade: `
      farm, farma*, fcia, pharma*, botica, drogueria, drugstore, medicamento, medicina, hospital
      hosp, hospitalari*, sanatorio, clinica, clinic, policlinica, consultorio, consulta, medico
      medica, medical, servicios medicos, serv medicos, serv med, doctor, doctora, urgencias
      ambulancia, cirugia, cirujan*, quirurgic*, laboratorio, analisis clinicos, diagnostic*
      radiolog*, rayos x, ultrasonido, imagenologia, resonancia, tomografia, patologia, dent*
      odont*, ortodon*, endodon*, periodon*, optica, optical, optometr*, oftalm*, oculista, lentes
      derma*, cardio*, neurolog*, urolog*, oncolog*, otorrino*, gastroenter*, traumatolog*
      ortoped*, endocrin*, alergolog*, geriatr*, anestesi*, psicolog*, psiquiatr*, psicoterap*
      terapia, terapeuta, fisio*, rehabilitacion, quiropract*, podolog*, nutriolog*, nutricion*
      homeopat*, acupuntura, naturista, herbolaria, suplemento, vitamina, auditivo, vacuna
      enfermer*, fertilidad, maternidad, hemodialisis, salud, oxigeno, farmacia, ojos
      otorrinolaring*, neumolog*, nefrolog*, reumatolog*, hematolog*, angiolog*, proctolog*
      internista, obstetr*, audiolog*, implantes, brackets, protesis, aparatos auditivos
      equipo medico, material de curacion, lab clinico, lab med*, gabinete, mastograf*, check up
      unidad medica, centro medico, torre medica, kinesio*, osteopat*, tanatolog*, neuropsic*
      dialisis, sanitas, genericos, apothecary, urgent care, healthcare`,
    hint: `
      health, medi*, vision, smile, sonrisa, lab, especialidades, bienestar, nutri*, dr, dra`,
  },
  'personal-care': {
    leading: `
      smartfit, sportsworld, sportium, energy fitness, fitsi, nelson vargas, station 24
      24 hour fitness, equinox, curves, commando, barrys, bodytech, f45, zuda, sersana, rider
      refuse, beatness, mukha, ymca, club casablanca, depilite, wax revolution, neoskin
      dermo laser, clinicas dh, glitzi, supercuts, great clips, barberia capital, the barbers spa
      scappa, nailmania, pressto, dryclean usa, 5asec, mr jeff, tintorerias max, agendapro, fresha
      booksy, mindbody, fitco, estet, tint, lav, gim, pelu, club dep, sport center, world gym
      fit center, fitness club, golds, hard candy, body barre, cyclebar, soul cycle, punto fit
      inshape, la fitness, alpha club, wax center, dermalaser, clinica sculpt, nail bar
      thomas hair, patrice, jean louis david, barbierattoo`,
    qualifier: `
      barberia, barber, peluqueria, salon de belleza, nail, gimnasio, crossfit, pilates, yoga`,
    trade: `
      barber*, barbershop, barbero, peluquer*, estetica, estilista, belleza, beauty, hair, cabello
      corte de pelo, peinado, alaciado, keratina, coiffure, unas, manicur*, pedicur*, lash, lashes
      pestanas, cejas, brow, microblading, makeup, depila*, wax, facial, cosmetolog*, cosmiatr*
      skincare, bronceado, spa, masaje, massage, temazcal, sauna, banos de vapor, tattoo, tatuaje
      piercing, fitness, fit, barre, spinning, cycling, zumba, boxeo, boxing, muay thai, jiu jitsu
      karate, taekwondo, calistenia, entrenamiento, entrenador, training, workout, natacion
      acuatica, club deportivo, deportivo, tintorer*, lavander*, laundry, planchaduria, dry clean
      unisex, hairstudio, haircut, coiffeur, blow dry, beauty salon, beauty bar, lash bar, brow bar
      gelish, micropigment*, medspa, day spa, reformer, indoor cycling, pole dance, pole fitness
      funcional, athletic*, gimnas*, mma, kickboxing, artes marciales, dojo, alberca olimpica
      sport club, sports club, lavamatic*, lavaseco, reparadora de calzado, gym*
      clinica de belleza, clinica estetica`,
    hint: `
      salon, studio, wellness, skin, glam*, look, body, imagen, barba, navaja, tijeras, rizos
      laser, box`,
  },
  pets: {
    leading: `
      kota, mas kota, laika, petngo, pet n go, animalia, chewy, purina, royal canin, nupec, dr guau
      gabrica, hills pet, vet, mvz`,
    qualifier: `
      veterinari*, veterin, veter, vet, mvz, mascota, canin*, felin*, pet, croqueta, para perros
      farmacia veterinaria, para mascotas`,
    trade: `
      petshop, petstore, petfood, grooming, perrun*, perrito, perrhijo, cachorro, puppy, doggy
      doggie, michi, guau, miau, woof, huellita, patitas, peludo, peluditos, paws, forrajer*
      forraje, acuarios, animal, hospital animal, clinica animal, dog spa, dog hotel
      adiestramiento, perrisimo, perruno, gatito, gatuno, minino, lomito, firulais, ladrido
      ronroneo, mascotero, petlover, pet care, pet spa, pension canina, guarderia canina
      alimento para perro, acuarofilia, aviario, zootecni*`,
    hint: `
      dog, perro, gato, cat, can, huellas, patas, colitas, bigotes, vet*, pet*`,
  },
};
