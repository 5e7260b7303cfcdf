import type { KeywordTable } from './types';

export const HOME_KEYWORDS: KeywordTable = {
  housing: {
    leading: `
      dico, troncoso, gaia, moblum, tamarindo, mobica, muebles america, famsa, boconcept, ashley
      hermanos vazquez, casa palacio, the home store, home store, casa ideas, casaideas, tupperware
      vasconia, anforama, kalisch, spring air, restonic, sealy, nooz, emma colchon
      atlas del descanso, super colchones, sognare, colchas concord, helvex, rotoplas, cemex
      cruz azul cemento, holcim, vitromex, lamosa, daltile, porcelanite, castel, el surtidor
      boxito, niplito, ace hardware, do it center, ferremax, calzada ferreteria, casa myers, prisa
      osel, doal, sayer, ipesa, fester, impac, tecnolite, illux, urrea, makita, homie, houm, nocnok
      neivor, comunidad feliz, vivook, residentia, aliada, homely, adt, verisure, u storage
      guardabox, ferr, mat, mueb, tlap, pint, cond, fracc, priv, privada, coto, torre, renta, admon
      residencial, fraccionamiento, ikano, cuprum, tiendas cuprum, idea interior, the home
      home depot, coel, elektron, ferrebaztan, ferreteria calzada, el gigante de los azulejos
      gilsa, recubre, azulemex, vama, kuroda, fetasa, serviacero, aceros ocotlan, construmart
      construcentro, acuario pinturas, pintumex, contimex, nervion, volton, mueblerias portillo
      muebles placencia, liz muebles, muebles boal, d europe, pergo, muebles pergo, hanssem
      natuzzi, la z boy, sleep mart, america colchones, dormilon, wendy colchones, selther
      colchas intima, intima hogar, concord, home and more, miniso home, casa de las lomas, namuh
      gaia design, tramontina, cinsa, royal prestige, rena ware, thermomix, koblenz, calorex, orkin
      truly nolen, mi conserje, condovive, condomisoft, kiperfy, zolvers`,
    qualifier: `
      ferreteria, tlapaleria, muebleria, condominio, cocinas integrales`,
    trade: `
      ferret*, ferre*, tlapal*, hardware, herramienta, tornill*, materiales
      materiales para construccion, construccion, constru*, cemento, concreto, block, acero
      perfiles, maderer*, maderas, triplay, carpinter*, herreri*, herrero, plomer*, electricista
      material electrico, electrica, iluminacion, lampara, cerrajer*, vidrier*, vidrio, aluminio
      canceleria, pintura, impermeabiliz*, azulejo, pisos, recubrimiento, acabados, marmol
      tablaroca, mueble*, mobiliario, furniture, colchon*, tapicer*, persiana, cortina, alfombra
      tapete, blancos, decoracion, interiorismo, vivero, jardiner*, fumiga*, control de plagas
      mudanza, minibodega, aire acondicionado, climas, minisplit, calentador, boiler, albercas
      inmobiliari*, bienes raices, arrendamiento, alquiler, condomin*, condominos, colonos
      cuota de mantenimiento, mantenimiento, mtto, mantto, jarcieria, jarceria
      productos de limpieza, albanil*, remodelacion, renta depa*, renta casa, renta depto
      ferrelectrica, ferremateriales, tuberia, valvulas, conexiones, hidraulica, sanitarios
      ceramicos, ladrill*, tabique, bloquera, yeso, laminas, mallas, puertas, ventanas, closets
      sillas, sofas, edredon*, sabanas, almohada, enseres, articulos para el hogar, home center
      homecenter, garden center, invernadero, macetas, refrigeracion, paneles solares, tinaco
      cisterna, desazolve, alarmas, extintor*, barnices, solventes`,
    hint: `
      hogar, home, deco, limpieza, plasticos, plantas, vecinos, edificio, solar, electric*, bombas`,
  },
  utilities: {
    leading: `
      att, at t, sky, vetv, blue telecomm, wizz telecom, star tv, cablecom, alestra, iusacell
      nextel, total play, enlace tpe, ultravision, gigacable, netwey, hughesnet, viasat, altan
      pillofon, diri, oui, weex, flash mobile, freedompop, newww, oxxo cel, yobi, mega movil, wim
      t mobile, verizon, amigo kit, cea, ceas, capa, capama, capach, caasim, caem, caev, cmas
      cmapa*, comapa, cespm, cespe, cespte, jmas, jumapa*, japay, japac, japam*, jiapaz, sapal
      sapac, sapasa, sapam, simas, simapa*, smapa*, soapa*, seapal, sideapa, oomapas*, ooapas, opdm
      odapas, oapas, opdapas, interapas, aguakan, veolia, miaa, ccapama, aguah, agsal, ayd, amd
      agua de, aguas de, agua y, fenosa, maxigas, soni gas, sonigas, gas uribe, flamagas, flama gas
      regio gas, gas imperial, gas noel, gas rosa, gas nieto, gas milenium, vela gas, gas licuado
      gas metropolitano, gas bienestar, gas del atlantico, gas 1, gas silza, silza, z gas
      delta gas, gaspasa, hidrogas, nor gas, garza gas, gas oriente, gas express, gas chapultepec
      gas ideal, recarga*, mi att, mi at&t, paquete amigo, amigo sin limite, undostres, pagoexpress
      gas natural fenosa, corporacion novavision, telefonia por cable, grupo at&t
      empresas cablevision, comercializadora de frecuencias, gas nat, recargas electronicas
      recarga electronica, recarga celular, luz cfe, sapaf, sapaz, simapag, jumapam, japami, cmapas
      sapasma, opd agua, agua de hermosillo, aguas de saltillo, agua de puebla
      concesiones integrales, grupo mas agua, dapa, oomsapas, ciapacov, capdam, gas del norte
      gas de oaxaca, gas lux, gas menguc, gas modelo, gas pronto, gas real, gas sultana, gas zeta
      mabarak, termogas, diesgas, rivera gas, blue propane, kino gas, gas com, gas padilla
      tractebel, igasamex, cablered, ientc, marcatel, cosmocable, quattrocom, dalefon, exis
      rocketel, internet para el bienestar, cfe teit, mint mobile, cricket wireless`,
    qualifier: `
      gas lp, gas l p, gas natural, gas butano, agua potable, tiempo aire, cfe, alcantarillado`,
    trade: `
      telmex, telcel, movistar, totalplay, megacable, izzi, electricidad, energia electrica
      suministrador, recibo de luz, luz y fuerza, servicio de luz, servicio de agua
      servicios de agua, sistema de agua, sist de agua, comision estatal de agua
      comision estatal de servicios, comision de agua, comision del agua
      comision municipal de agua, junta de agua, junta municipal de agua, organismo operador
      drenaje, saneamiento, gasera, gas estacionario, propano, pipa de agua, telefonia, telefonica
      telefono, telecom*, internet, fibra optica, banda ancha, telecable, television por cable
      plan celular, serv de agua, servicios de agua y drenaje, com fed de electricidad, com fed
      gas a domicilio`,
    hint: `
      agua, cable, wifi, wireless, movil, energia, recarga`,
  },
  insurance: {
    leading: `
      seg, aba, ana cia, afirme seguros, el aguila, el potosi, general de seguros, gmx
      primero seguros, sura, prudential, insignia life, thona, argos, plan seguro, la latino
      new york life, smnyl, cardif, assurant, aig, crabi, miituo, clupp, guros, wibe, rastreator
      sofia salud, assist card, sisnova, prevem, meta segura, vida segura, blindaje, proteccion
      asistencia, club de proteccion`,
    qualifier: `
      seguros, aseguradora, insurance, poliza`,
    trade: `
      seguro, aseg, asegurad*, gastos medicos, sgmm, gmm, fianza, afianzadora, qualitas, metlife
      seguro de auto, seguro auto, seguro de vida, seguro de viaje, seguro automotriz, deducible
      compania de seguros, cia de seguros`,
  },
  government: {
    leading: `
      sat, sre, inm, ine, imss, issste, gob, gdf, gem, mpio, mun, h ayto, sria, sec, sec de, edo de
      estado de, shcp, sefin, sefiplan, sefina, safin, saf, sfa, satq, satej, semovi, ssc, icv
      icvnl, repuve, sct, sict, impi, indautor, conagua, profeco, cofepris, e5cinco, dpa, uscis
      us visa, mrv, esta cbp, uscustoms, ircc, finanzas, isr, transito, aduana, sua, cuotas imss
      sipare, inst control vehicular, instituto de control vehicular, agencia fiscal
      oficina recaudadora, poder judicial, fiscalia`,
    qualifier: `
      tesoreria, predial, tenencia, refrendo, gobierno, ayuntamiento, seguro social, tesofe`,
    trade: `
      impuesto, imptos, impto, contribucion, tributari*, recaudacion, recaudadora
      rentas del estado, hacienda publica, secretaria, sria de, sec finanzas, sec de finanzas
      gob edo, gob cdmx, gob mx, municipio, municipal, alcaldia, control vehicular
      licencia de conducir, licencia de manejo, placas, emplacamiento, tarjeta de circulacion
      multa, infraccion, fotomulta, pasaporte, relaciones exteriores, migracion, consulado
      embajada, visa americana, registro civil, registro publico, acta de nacimiento, catastro
      derechos, linea de captura, declaracion anual, notaria, notario, cedula profesional, sat
      sipare, servicio de administracion trib*, imss, issste`,
    hint: `
      tramite, licencia, permiso, fiscal, gestoria`,
  },
  donations: {
    leading: `
      teleton, unicef, acnur, unhcr, greenpeace, wwf, oxfam, amnistia, save the children
      world vision, medicos sin fronteras, msf, aldeas infantiles, un kilo de ayuda, techo, amanc
      casa de la amistad, bamx, becalos, donadora, gofundme, hipgive, change org, wikimedia
      wikipedia, dr sonrisas, fund`,
    qualifier: `
      donativo, donacion, donation, diezmo, cruz roja, banco de alimentos`,
    trade: `
      fundacion, foundation, donate, donar, caritas, parroquia, iglesia, templo, diocesis
      arquidiocesis, basilica, misioneros, limosna, ofrenda, colecta, casa hogar, albergue, asilo
      beneficencia, charity, redondeo, iap, teleton, unicef`,
  },
  loans: {
    leading: `
      baubap, tala, moneyman, dineria, vivus, lendon, credy, yotepresto, prestadero, doopla
      afluenta, kubo, konfio, credijusto, creditas, credifiel, crediclub, consubanco, consupago
      credito real, credito familiar, credito maestro, compartamos, provident
      financiera independencia, libertad servicios, exitus, atrato, nelo, slana, graviti, payjoy
      macropay, klarna, mercado credito, meses sin tarjeta, nr finance, credinissan, gm financial
      ford credit, toyota financial, vw leasing, volkswagen leasing, vwfs, kia finance, cetelem
      sicrea, monte de piedad, nacional monte, montepio, first cash, prendamex, fundacion donde
      abono coppel`,
    qualifier: `
      credito automotriz, credito hipotecario, prestamo, hipoteca`,
    trade: `
      hipotecari*, financiera, financiamiento, autofinanciamiento, financial, credito personal
      credito auto, credito de nomina, credito nomina, credinomina, amortizacion, empeno
      casa de empeno, sofom, infonavit, fovissste, fonacot, kueski, caja popular, leasing`,
    hint: `
      credi*, presta*`,
  },
  'card-payment': {
    leading: `
      amex, stori, plata card, tarjeta plata, vexi, novacard, bradescard, tdc`,
  },
  'own-transfer': {
    leading: `
      cetes, nafin, grupo bursatil, actinver, bursanet, flink, webull, vest, hapi, etoro, binance
      coinbase, finsus, supertasas, dinn, skandia, interactive brokers, briq, monific
      100 ladrillos`,
    trade: `
      casa de bolsa, afore, aforemovil, fondo de inversion, aportacion voluntaria
      ahorro voluntario`,
  },
  sent: { leading: `western union, moneygram, remitly, wise, transferwise, xoom, dinero express` },
};
