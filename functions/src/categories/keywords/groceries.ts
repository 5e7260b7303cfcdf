import type { KeywordTable } from './types';

export const GROCERY_KEYWORDS: KeywordTable = {
  groceries: {
    leading: `
      bodega, mi bodega, bod, ba, wm, sc, supercenter, wal, mega, ley, heb, s mart, smart mart
      kiosko, extra, six, neto, bara, super bara, tiendas bara, justo, jokr, merqueo, rappi turbo
      yema, el florido, florido, chedraui selecto, mi tienda, super isste, superissste, diconsa
      liconsa, la gran bodega, gran bodega, scorpion, el zorro, garis, puma abarrotero
      la cabana abarrotes, pitico, la mision, super fasti, fasti, yepas, x24, asturiano
      super sanchez, monterrey abarrotes, santa fe supermercados, el mirador super, mz
      tiendas lores, lores, tiendas sumerca, sumerca, super colli, guajardo, del rio, superette
      bip bip, rapiditos, mambo, am pm, super city, mercamas, bbb, pricesmart, toyo foods, mikasa
      ucs, estado natural, origenes organicos, mr tofu, la naval, la castellana, la playa, prissa
      vinos america, la divina, tecate six, cervefrio, tada, beerhouse, carnes ramos
      carnes san juan, wild fork, meatme, carnemart, maxicarne, keken, pilgrims, lala, alpura
      bimbo, sigma, coca cola, femsa, bonafont, electropura, epura, ciel, santorini, nespresso
      dolce gusto, el castillo del dulce, target, kroger, safeway, whole foods, wholefds
      trader joe*, aldi, lidl, carrefour, mercadona, tesco, publix, vons, ralphs, albertsons
      food 4 less, instacart, mercado, merc, carn, frut, tort, crem, dep, vin, mini, tiendita
      tienda de abarrotes, sup, spr, super*, cashi, com city, comercial mex*
      supermercados internacionales, tiendas tres b, tiendas super precio, super precio
      operadora futurama, central detallista, la casita, oxxo, despensa a tu casa, jumbo, ucomer
      smart, super smart, abarrey, la violeta, sahuayo, decasa, tuny, san roberto
      pollos san antonio, mercasa, la mixteca, el super, fiesta mart, northgate, sprouts, walmart
      comercial trevino, casa chapa, el duero, grupo ibarra, abarrotes mty, surtitienda, waldos
      tiendas ara, tiendas 3 b, oxo, seven, la superior, carnisima, agencia modelo, pesc
      agua inmaculada, com mex, k circle, tienda issste, tienda imss, tienda sedena, exp de
      super bodega, casa garcia, super guajardo, tiendas grand, super iberia, abarrotes monterrey
      la fama, kiosco, rapi super, tiendas k, del sol super, calimart, aprecio, su plaza
      mayoreo total, city fresko, frutas marco, carnes premium, la cava, vinos la playa
      casa cuervo, vinalia, cava sautto, the beer company, la belga, pepsi, gepp, arca continental
      barcel, sabritas, ricolino, grupo modelo, cuauhtemoc moctezuma, heineken, las cervezas modelo
      chilchota, lyncott, zwanenberg, san rafael deli, aurrera express, h mart, winco, stater bros
      99 cents, dollar general, wawa, lawson, family mart, monoprix, sainsbury*, loblaws`,
    qualifier: `
      minisuper, abarrotes`,
    trade: `
      oxxo, walmart, aurrera, soriana, chedraui, costco, 7 eleven, supermercado, supermarket
      supercenter, minimarket, minimercado, mini mart, hipermercado, autoservicio, conveniencia
      grocery, groceries, abarrot*, abts, abt, abtes, abarr, abar, miscelanea, misc, miscel
      tendejon, tendajon, estanquillo, tiendita, ultramarinos, viveres, comestibles, despensa
      mandado, abasto, central de abasto, carniceri*, carnes, carnes frias, carnicos, obrador
      tocineria, empacadora, butcher, meat, polleri*, pollo fresco, avicola, huevo, pescaderi*
      cremeri*, queseri*, queso, lacteo, lecheria, salchichon*, embutido, charcuteria, fruteri*
      fruta, verduleri*, verdura, legumbre, recauderi*, hortaliza, tortilleri*, tortilla, nixtamal
      molino, panaderi*, panificador*, panif, expendio, semilla, granos, chiles secos, especias
      a granel, materias primas, dulceri*, dulces, vinateri*, vinos, licor, licoreria, liquor
      vinos y licores, deposito de cerveza, cervecentro, agua purificada, purificadora, garrafon
      hielo, organico, tianguis, frutas y verduras, frutos, carniceria, mini super, vinos y lic*
      vin y lic*, supermerc*, supercito, agua purif*, abastecedora, abarrotera, carnes selectas
      carnes finas, pollo y huevo, productos del campo, frutos secos, cereales, conservas
      refresqueria, cervezas, bebidas y licores, vinoteca, pan dulce, panes, bolillo, masa
      mercadito organico, convenience, food mart, food market, foodmart, supermarkt
      tienda de conveniencia, mandadito, expendio de pollo, expendio de pan, frutas y legumbres
      pollo en canal, visceras, chiles y semillas, molino de nixtamal, tortillas de harina
      agua alcalina, rellenadora, cervezas y refrescos, vinateria, cremas y quesos
      productos lacteos, productos organicos, productos oaxaquenos, congelados, mercado municipal
      mercado de abastos, bodega de frutas, super carnes, super express`,
    hint: `
      market, mart, mercadito, mercado, tienda, deposito, bodega, bodeguita, pan, granja, huerta
      huerto, surtidora, canasta, fresco, cosecha, vino, wine, cava, cerveza, miel, carne, leche
      super`,
  },
};
