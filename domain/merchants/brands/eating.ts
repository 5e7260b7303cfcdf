export const EATING_BRANDS = {
  groceries: `
    Oxxo = oxxo* | cadena comercial oxxo, 7-Eleven = seven eleven | 7 11 | 7 elev | eleven mexico, Circle K = circulo k
    Walmart = walmart* | wal mart | nueva wal mart | wm supercenter | supercenter | walmex, Superama, Sumesa, City Market
    Walmart Express = wm express, Sam's Club = sams, Costco = costco*, City Club, H-E-B, Alsuper, Calimax
    Bodega Aurrera = aurrera | mi bodega | bod aurrera | b aurrera | bodega aurr | bae
    Soriana = soriana* | mega soriana | mercado soriana | organizacion soriana, Fresko, Casa Ley = super ley
    Chedraui = super che | selecto chedraui, La Comer = comercial city fresko | comercial mexicana
    Tiendas 3B = 3b | tres b, Tiendas Neto = tienda neto | tda neto, Tiendas Extra = tienda extra, Super Aki
    Super Kompras, Súper San Francisco = san francisco de asis, Smart & Final = smart and final | smart n final
    Zorro Abarrotero, Merco, Merza, Arteli, Súper del Norte, Super Willys = willys, Dunosusa, Go Mart
    Super Gutiérrez, Súper Q, Cornershop, Calii, Modelorama, La Europea, Bodegas Alianza, Vinoteca
    Mi Tienda del Ahorro, Waldo's, Su Bodega, Tienda UNAM, SuKarne, Bachoco, The Green Corner = green corner`,
  food: `
    Uber Eats = ubr eats | uber uber eats | uber eat, DiDi Food = didi foods | didi comida, Rappi = rappi*, Sin Delantal
    Starbucks = sbux* | cafe sirena, McDonald's = mcdonald | arcos dorados, Burger King = bk | burguer king, Wendy's
    KFC = kfc* | kentucky, Domino's = dominos*, Pizza Hut, Little Caesars = little caesar | l caesars
    Papa John's, Subway = subway*, Carl's Jr = carls jr*, Vips = vips*, Toks = toks*
    El Portón, Wings Army, Wingstop, Chili's
    Italianni's, Applebee's, P.F. Chang's, The Cheesecake Factory = cheesecake factory, IHOP, Denny's
    Olive Garden, Red Lobster, Outback, Hooters, Buffalo Wild Wings, Shake Shack, Popeyes
    Church's = churchs chicken, Panda Express, Sushi Itto, Sushi Roll, Mr. Sushi, Sirloin Stockade
    La Casa de Toño = casa de tono, El Pollo Loco = pollo loco, Pollo Feliz, Pollo Pepe, Taco Inn
    El Fogoncito, El Califa, El Farolito, El Tizoncito, Taquearte, Potzollcalli, Bisquets Obregón = los bisquets
    Las Alitas, Sonora Grill, Fisher's, La Mansión, Benedetti's, Peter Piper Pizza = peter piper
    Gorditas Doña Tota = dona tota, Super Salads, Tim Hortons, Krispy Kreme, Dunkin', Cinnabon
    Cielito Querido, Café Punta del Cielo = punta del cielo, The Italian Coffee = italian coffee
    Caffenio, Andatti, Tierra Garat, Maison Kayser, Le Pain Quotidien, El Globo, El Moro
    Pastelerías Esperanza = pasteleria esperanza | past esperanza, Nutrisa, Dairy Queen, Baskin-Robbins, Moyo
    Häagen-Dazs, La Michoacana, Sanborns Café = rest sanborns | sanborns rest | sanborns restaurante | sanborn hermanos rest
    Taco Bell, Chipotle Mexican Grill, Jack in the Box, Whataburger, Chick-fil-A, In-N-Out, DoorDash
    Cervecería de Barrio, McCarthy's, Hard Rock Cafe, Johnny Rockets, Quiznos, Cassava Roots
    Restaurante Liverpool = liverpool restaurante | liverpool rest | rest liverpool`,
};
