import type { KeywordTable } from './types';

export const MOBILITY_KEYWORDS: KeywordTable = {
  transport: {
    leading: `
      beat, bolt, indriver, yango, easy taxi, blablacar, lime, bird, grin, econduce, dezba, waymo
      kolors, metro, stc, mi movilidad, tarjeta mi, movilidad integrada, mi macro, siteur
      metrorrey, urbani, va y ven, qrobus, cablebus, mexicable, tren ligero, el insurgente, rtp
      ruta, sitio, mta, tfl, pase, tag, i+d mexico, id mexico, easytrip, telepeaje, pinfra
      aleatica, ohl, ideal autopistas, rco, red via corta, via corta, fonadin, conmex
      circuito exterior, arco norte, supervia, viaducto bicentenario, libramiento
      red estatal de autopistas, caminos y puentes, plaza de cobro, puente, tunel, copemsa, ranver
      central parking, pare, ecoparq, iparkme, parkum, mueve ciudad, blinkay, opesa, epe, est
      nissan, toyota, volkswagen, vw, chevrolet, ford, honda, mazda, kia, hyundai, seat, renault
      peugeot, suzuki, bmw, audi, mercedes benz, mg motor, chirey, byd, tesla, jeep, mitsubishi
      subaru, italika, yamaha, bajaj, vento, kavak, michelin, goodyear, bridgestone, firestone
      pirelli, euzkadi, continental tire, neumarket, lth, gonher, bardahl, roshfrans, oreilly, napa
      rolcar, sagaji, orma, midas, meineke, quick lane, bosch car, speedee, precision tune
      grupo morsa, ref, mec, verif, parco, parkapp, parkx, conc, conces, autop, oper de estac*
      stcm, sistema de transporte, bicigratis, tembici, uber*, didi*, cabify*, yaxi, nueva imagen
      porto taxi, yellow cab, excelencia taxi, amozoc perote, pacsa, aunorte, ausur, cem, ecovia
      carretera, carreteras, tramo, pc, promotora de autopistas, operadora de autopistas
      consorcio del mayab, autopista urbana, accesspark, park, est pub, cuota pte, cuota puente
      fideicomiso autopista, operadora central de estacionamientos, epark, ipark, e parking, parkeo
      central de estacionamientos, zonazul, movypark, sitel, gana autopista, autovan
      meta autopista, ocacsa, roadis, isolux, sistema de transporte colectivo, tuzobus, optibus
      pagobus, transmetro, sitt, vivebus, bowi, me muevo, mi pasaje, tarjeta feria, mexipase
      taxi aeropuerto, sitio 300, confort unlimited, uber pending, autotodo, apymsa, ciosa, dacomsa
      grupo alden, zapata camiones, grupo witt, dalton, car one, autocom, surman, vamsa
      torres corzo, jac, geely, omoda, jetour, changan, gwm, cupra, fiat, dodge, chrysler, buick
      gmc, cadillac, lincoln motor, acura, infiniti, lexus, volvo, porsche, mini cooper
      harley davidson, kawasaki, ktm, carabela, llantimundo, llantired, radial llantas
      tire express, avante, tersa, yokohama, hankook, castrol, quaker state, mobil 1, express lube
      jiffy lube, glassfix, vitrocar, pase servicios electronicos`,
    qualifier: `
      estacionamiento, estac, estacionam*, parking, valet, automotriz, automotrices, autolavado
      car wash, auto lavado, lavado de auto, spa de autos, parquimetro, peaje, autopartes, llantas`,
    trade: `
      uber, didi, taxi, radiotaxi, cab, rides, transporte, transportacion, transit, metrobus
      trolebus, subte, movilidad, pasaje, estacio, estaciona*, parkimetro, parqueo
      pension de autos, caseta, cuota carretera, autopista, autop, autovia, concesionaria, toll
      refaccion*, refacc, refac, autoparte, auto parts, mecanic*, taller, servicio automotriz
      hojalateria, laminado y pintura, vulcanizador*, vulka, vulca, talacha, llanter*, llanta
      neumatico, tire, rines, mofle, freno, clutch, embrague, amortiguador, suspension, alineacion
      balanceo, afinacion, radiador, transmisiones, acumulador, lubricante, lubricentro
      cambio de aceite, autoelectric*, parabrisas, autocristal*, polarizado, grua, verificentro
      verificacion, lavacar, lavacoches, lavauto*, autobano, detailing, automotor*, automovil*
      motors, motocicleta, moto, motopartes, bicicleta, bici, scooter, autos, recarga tag
      recarga pase, pase recarga, recarga metro, tarjeta mi, metro cdmx, tag, televia, iave, capufe
      autozone, aparcamiento, pension y estac*, servicio mecanico, car service, car care
      auto service, lavado automotriz, toyota, nissan, volkswagen, vw, chevrolet, honda, mazda, kia
      hyundai, renault, peugeot, suzuki, ford, italika, central de est*, circuito ext*
      agencia automotriz, automotive, autocentro, autoservicio llantero, multillantas, autoclimas
      autoaccesorios, accesorios para auto, autoboutique, auto spa, carwash, encerado, balatas
      muelles, escapes, bujia, deshuesadero, yonke, rectificadora, cambio aceite, park n, tolls
      telepeaje, viaducto elevado, segundo piso, plaza de cobro, mototaxi, ciclismo, bike shop
      engrasado, serv mecanico, serv automotriz, tramo, estacionamiento publico
      pension de vehiculos, corralon, arrastre, auxilio vial, servicio de grua, hojalatero
      tapiceria automotriz, electrico automotriz, diagnostico automotriz, fuel injection
      inyectores, direcciones hidraulicas, frenos y suspension, motoservicio, motorefacciones
      refaccionaria, autos usados, seminuevos, lavado de autos, estetica automotriz
      centro de verificacion, centro llantero`,
    hint: `
      auto, car, motor, garage, lavado, wash, bike, baterias, aceites, flete, traslado, pension
      transp`,
  },
  fuel: {
    leading: `
      gas, serv, servicio, es, e s, eess, est serv, arco, valero, exxon, total, marathon
      phillips 66, sunoco, petromax, petrol, petro, windstar, carroil, ruta gas, eco gasolineras
      megasur, gasored, gasomax, combu express, cargo gas, nexum, wascon blue, black gold, smartgas
      gogas, iconn gas, octanfuel, grupo eco, ferche, servifacil, appro, dagal, ener, enerser
      rendimax, gazpro, gasislo, masterfuel, petrodiesel, qualli, fuel flex, efectigas, energetic*
      autoservicio gas, grupo gasolinero, el llano gas, gaso*, estacion, gpo gas, autoserv gas*
      gashr, servicios gasolineros, grupo hidrosina, gasolinas, petromas, petroplazas, petrum
      gasmanu, gasoil, combured, rendilitros, red energy, redpetroil, total gas, gas 7, ultra gas
      max gas, flash gas, speedway, quiktrip, murphy, stripes, circle k gas, costco gasolina
      walmart gas, soriana gas, horizon gas, pegasur, litro exacto`,
    qualifier: `
      gasolinera, gasolineria, gasol, gasolina, gasolinero, combustible, pemex`,
    trade: `
      gasolin*, gasoli, estacion de servicio, estacion de serv, estacion serv*, est de serv*
      est serv*, estac de serv*, estac serv*, super servicio, super serv, servicentro, combu*
      carburante, carburacion, diesel, magna, petro*, hidrocarburo, octano, fuel, gas station
      energeticos, gnv, servigas, serv gas*, servicio gas*, multiservicio gas*`,
    hint: `
      gas, estacion, oil, energy`,
  },
  travel: {
    leading: `
      viva, vivaaerobus, conc vuela, vuela, interjet, aeromar, tar, calafia, aerus, mexicana
      united, delta, american air, southwest, alaska air, jetblue, spirit, frontier, westjet, latam
      british airways, emirates, qatar, turkish, air europa, vueling, easyjet, wizz, tap
      ita airways, ana airways, wingo, arajet, air, kiwi, kayak, skyscanner, edreams, priceline
      orbitz, travelocity, hopper, trivago, tripadvisor, viator, getyourguide, civitatis, klook
      hostelworld, mundo joven, mega travel, julia tours, almundo, omio, busbud, reservamos
      greyhound, amtrak, renfe, trenitalia, sncf, eurostar, trainline, chepe, ultramar, winjet
      baja ferries, futura, chihuahuenses, transpais, senda, turimex, tufesa, elite
      flecha amarilla, flecha roja, costa line, occ, au, ado gl, mi escape, vallarta plus
      parhikuni, caminante, ovnibus, autovias, la linea, conexion, odm, posadas, one hoteles, one
      gamma, live aqua, grand fiesta, real inn, quinta real, presidente intercontinental
      intercontinental, ihg, crowne plaza, staybridge, sheraton, westin, courtyard, fairfield
      aloft, st regis, ritz carlton, four seasons, fairmont, doubletree, embassy suites, homewood
      wyndham, ramada, la quinta inn, radisson, novotel, ibis, sofitel, accor, nh, melia, barcelo
      riu, iberostar, krystal, emporio, mision, vidanta, mayan palace, moon palace, palace resorts
      secrets, dreams, club med, las brisas, pueblo bonito, park royal, selina, oyo, lucerna
      araiza, alamo, national car, budget, enterprise, dollar rent, thrifty, mex rent, localiza
      fox rent, turo, royal caribbean, carnival, norwegian, msc, priority pass, salon premier, aicm
      aifa, asur, oma, gap aeropuerto, aeropuerto, cbx, cross border xpress, airalo, holafly, htl
      hot, grand velas, hard rock hotel, xcaret hotel, hotel xcaret, sandos, oasis hotel, royalton
      hyatt ziva, excellence, catalonia, bahia principe, grand palladium, occidental hotel, solaris
      el cid, nizuc, banyan tree, rosewood, w hotel, jw marriott, ac hotel, four points
      comfort inn, quality inn, sleep inn, microtel, hotsson, stanza, zar, casa andina, kali
      extended suites, wifi onboard, inflight, aerolitoral, aeromexico connect, tar aerolineas
      air china, air transat, sun country, allegiant, edelweiss, swiss air, sky airline, jetsmart
      grupo iamsa, autobuses de oriente, ado conecta, cristobal colon, ecobus, ave ejecutivo
      tap royal, anahuac select, pullman, mayab, pinbus, travelgenio, mytrip, gotogate, cheapoair
      justfly, hotwire, hoteltonight, vacation rental, casai, kukun, sonder, fiesta rewards
      fiestamericana, explorean, city centro, city suites, mision express, hoteles mision
      real de minas, las hadas, hotel boutique, days inn, motel 6, drury, hilton garden
      tru by hilton, residence inn, springhill, kimpton, mgm grand, caesars palace, bellagio, wynn
      venetian, disney resort, america car, veico, firefly, payless car, nu car, visitax, tua`,
    qualifier: `
      agencia de viajes, rent a car, car rental, renta de autos, viajes`,
    trade: `
      hotel, hotelera, hoteleria, htl, hostal, hostel, hosteria, motel, posada, resort, suites, inn
      lodge, hospedaje, alojamiento, cabanas, glamping, camping, bungalow, airbnb, aerolinea
      airline, airways, air lines, aerovias, aereo, aerea, vuelo, flight, boleto de avion, equipaje
      viaje, travel, tour, turismo, turistic*, excursion, vacacion*, vacation, crucero, cruise
      ferry, ferries, naviera, autobus, omnibus, autotransporte, central de autobuses
      central camionera, duty free, dufry`,
    hint: `
      villas, hacienda, beach, aero*, airport, aeropuerto, trip, bus, fly, rail, tren`,
  },
};
