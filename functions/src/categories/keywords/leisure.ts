import type { KeywordTable } from './types';

export const LEISURE_KEYWORDS: KeywordTable = {
  subscriptions: {
    leading: `
      disney, star plus, starplus, max, hulu, peacock, blim, pluto, filminlatino, curiosity, plex
      roku, apple tv, apple music, universal plus, lionsgate, mgm plus, fox sports, espn
      nfl game pass, nba league, mlb tv, ufc fight, viki, rakuten viki, soundcloud, qobuz, podimo
      beek, everand, bookmate, blinkist, kobo, nytimes, new york times, the economist, wsj
      washington post, el pais, el universal, medium, substack, x corp, twitter, telegram, snapchat
      snap, meta, facebk, facebook, instagram, tiktok, whatsapp, reddit, hinge, badoo, happn
      inner circle, match com, calm, headspace, strava, fitbit, whoop, oura, garmin connect
      myfitnesspal, flo, yazio, noom, life360, truecaller, picsart, vsco, lightricks, facetune
      remini, goodnotes, todoist, trello, asana, monday, clickup, atlassian, miro, loom, calendly
      airtable, zapier, docusign, mailchimp, hubspot, zoho, salesforce, shopify, squarespace
      wordpress, automattic, webflow, framer, namecheap, hostgator, bluehost, ionos, akky, neubox
      cloudflare, vercel, netlify, heroku, digitalocean, linode, hetzner, ovh, render, railway
      supabase, mongodb, twilio, docker, gitlab, jetbrains, replit, cursor, lovable, copilot
      gemini, deepl, elevenlabs, runway, suno, xai, grok, autodesk, sketchup, envato, freepik
      shutterstock, epidemic sound, splice, distrokid, vimeo, flickr, lastpass, bitwarden, dashlane
      proton, expressvpn, surfshark, avast, avg, kaspersky, eset, bitdefender, mega limited
      backblaze, setapp, wondershare, ilovepdf, smallpdf, ynab, quickbooks, intuit, contpaqi, aspel
      facturama, alegra, tradingview, ring, wyze, paddle, fastspring, 2checkout, digital river
      gumroad, chess com, didi club, amazon digital, amzn digital, prime, ko fi, buymeacoffee
      reforma com, grupo reforma, elnorte com`,
    qualifier: `
      netflix, spotify, youtube, icloud, chatgpt, amazon prime, prime video`,
    trade: `
      suscripcion, subscription, subscr*, streaming, software, hosting, vpn, antivirus, saas, cloud
      itunes, hbo, openai, microsoft, adobe, dominio, premium plan, pro plan, monthly plan
      annual plan, plan anual, renewal`,
    hint: `
      premium, app, ai, io, pro, plus, monthly, membership, membresia, digital, tv, labs, inc
      google, goog`,
  },
  entertainment: {
    leading: `
      cinemark, cinebox, cinedot, cinemagic, citicinemas, amc, operadora de cinemas, ocesa, eticket
      funticket, boletomovil, passline, ticketon, ticketpoint, fever, viagogo, seatgeek, dice
      tuboleto, arema, red access, auditorio, arena, foro, estadio, palacio de los deportes
      palacio de bellas artes, bellas artes, pepsi center, lunario, fronton, hipodromo, autodromo
      papalote, universum, acuario, africam, bioparque, xcaret, xel ha, xplor, xenses
      experiencias xcaret, selva magica, aztlan, la feria, el rollo, ventura park, parque fundidora
      parque, disneyland, walt disney, wdw, universal studios, legoland, seaworld, dolphin
      la granja de las americas, flip out, sky zone, jumpin, inflalandia, bol, alboa, aml bowling
      topgolf, kartodromo, enigma rooms, coco bongo, mandala, caliente, strendus, betano, betway
      1xbet, playdoit, winpot, rushbet, novibet, betcris, ganabet, big bola, yak, sports book
      tulotero, melate, pronosticos, blizzard, battle net, ea, electronic arts, ubisoft, activision
      rockstar, supercell, king com, niantic, hoyoverse, cognosphere, garena, free fire, tencent
      mojang, minecraft, fortnite, pokemon, candy crush, clash, xsolla, eneba, g2a, gog, humble
      instant gaming, codashop, valve, oculus, meta quest, club america, chivas, rayados, tigres
      diablos rojos, sultanes, charros, cmll, playtomic, brawl stars, call of duty, pubg, genshin
      mobile legends, coin master, royal match, monopoly go, cadena mexicana de exhibicion
      venta de boletos, cinemas, cinetop, cine tonala, xtreme cinemas, henry cinemas, ticketnow
      taquillacero, showticket, boletea, ticketport, primetickets, wegow, shotgun, resident advisor
      apodaca group, zignia, corona capital, vive latino, pal norte, edc mexico, formula 1
      gran premio, club de futbol, pumas, atlas fc, club santos, tomateros, naranjeros, yaquis
      toros de tijuana, la ciudad de los ninos, piccolo mondo, peter piper games, kataplum
      mundo imayina, bosque magico, reino animal, zoofari, las estacas, tolantongo, ixtapan parque
      hurricane harbor, garrafon park, selvatica, xavage, xoximilco, rio secreto, ripley
      museo de cera, torre latino, turibus, capital bus, trajinera, teleferico, royal yak, jubilee
      crown city, foliatti, caliente casino, draftea, pokerstars, betfair, team mexico
      nintendo eshop, g2g, kinguin, cdkeys, moonton, playrix, zynga, scopely, gameloft, miniclip`,
    qualifier: `
      cinepolis, cinemex, boliche, casino, videojuego, ticketmaster, candy crush, free fire, roblox`,
    trade: `
      cine, cinema, cineteca, autocinema, teatro, theater, theatre, concierto, concert, festival
      fest, espectaculo, boletera, ticket*, museo, museum, planetario, zoologico, zoo
      zona arqueologica, inah, circo, feria, palenque, lucha libre, diversion*, entretenimiento
      entertainment, recreativ*, balneario, parque acuatico, aquapark, grutas, tirolesa, bowling
      billar, karaoke, gotcha, paintball, go kart, karts, karting, escape room, laser tag
      trampolin, arcade, juegos, games, gaming, pista de hielo, patinaje, golf, padel, futbol
      cancha, escalada, antro, discoteca, night club, club nocturno, cabaret, comedy, loteria
      sorteo, apuesta, bingo, poker, salon de fiestas, bolerama, teatral, filarmonica, sinfonica
      orquesta, stand up, parque de diversiones, theme park, waterpark, ecoparque, parque nacional
      cenote, safari, buceo, realidad virtual, minigolf, brincolin*, inflables, ludoteca
      maquinitas, beisbol, basquetbol, soccer, futbol rapido, tenis club, pickleball, squash
      plaza de toros, lienzo charro, rodeo, cashless, nightclub, esports`,
    hint: `
      club, show, evento, fiesta, party, game, play, park, fun, bet, music, cultural, galeria, expo
      aventura, jump, disco, arena, estadio, auditorio, foro, boleto, taquilla`,
  },
  education: {
    leading: `
      tec, tecnologico, itam, ibero, uia, anahuac, la salle, ulsa, up, udem, udlap, udla, upaep
      iteso, uag, udg, udeg, uanl, uam, ipn, buap, uaq, uaem, uabc, uady, uaslp, uach, uaeh, unison
      uv, cetys, ebc, ula, utel, unir, unid, uin, unila, univa, uane, icel, cnci, etac, ipade
      egade, isdi, conalep, cbtis, cetis, cecyte, cobach, ceneval, cenlex, enallt, lottus, aliat
      laureate, quick learning, interlingua, the anglo, anglo, proulex, wall street english
      british council, alianza francesa, goethe, dante alighieri, ef, ets, toefl, ielts, cambridge
      babbel, busuu, cambly, preply, italki, edx, skillshare, masterclass, datacamp, codecademy
      pluralsight, brilliant, coderhouse, bedu, codigofacilito, edteam, hotmart, teachable, chegg
      quizlet, smartick, cometa, mattilda, kinedu, porrua, gonvill, el pendulo, fce
      fondo de cultura, educal, casa del libro, buscalibre, santillana, pearson, trillas, mcgraw
      barnes, col, inst, univ, esc, lib, uni, universidad, centro universitario, centro escolar
      ensenanza e investigacion, fundacion unam, patronato universitario, rosetta stone`,
    qualifier: `
      colegiatura, reinscripcion, libreria, escuela de, academia de, jardin de ninos`,
    trade: `
      colegio, escuela, escolar, school, instituto, institute, university, universitari*, college
      facultad, politecnico, preparatoria, prepa, bachiller*, secundaria, primaria, preescolar
      kinder*, guarderia, estancia infantil, montessori, liceo, academia, academy, educa*
      centro de estudios, ensenanza, inscripcion, tuition, curso, course, diplomado, maestria
      posgrado, licenciatura, titulacion, capacitacion, certificacion, clases, tutoria
      regularizacion, idiomas, ingles, english, learning, libro, librer*, book, bookstore
      editorial, ediciones, conservatorio, autoescuela, servicios educativos`,
    hint: `
      campus, estudios, aprende*, learn, examen, congreso, seminario, edu`,
  },
};
