import type { SystemCategoryId } from '@alcorte/domain/categories';
import type { Phrases } from './phrases';

/** A part of a category, such as electricity within utilities. Its first phrase is its label. */
export interface Topic extends Phrases {
  categoryId: SystemCategoryId;
  /** Matches the start of a word in a row's folded text. */
  pattern: RegExp;
}

function defineTopic(categoryId: SystemCategoryId, es: string, en: string, stems: string): Topic {
  return { categoryId, es, en, pattern: new RegExp(`\\b(?:${stems})`) };
}

// prettier-ignore
export const TOPICS: Topic[] = [
  defineTopic('utilities', 'luz, electricidad, energía eléctrica', 'electricity, electric, power', 'cfe|luz|electric'),
  defineTopic('utilities', 'agua', 'water', 'agua|sacmex|siapa|cespt|sapa|japa|cea\\b|water'),
  defineTopic('utilities', 'gas, gas (natural|lp|de la casa)', 'natural gas, propane', 'gas\\b|naturgy|ecogas|engie|tomza'),
  defineTopic('utilities', 'internet, wifi, cable', 'internet, wifi, cable, broadband', 'telmex|izzi|total ?play|megacable|starlink|axtel|telnor|internet|sky|dish'),
  defineTopic('utilities', 'celular, cel, teléfono, telefonía, recargas, plan (celular|de celular|del cel|del celular)', 'phone, cell, (cell|mobile) phone, cellphone, phone plan', 'telcel|at&t|att\\b|movistar|unefon|bait|virgin|recarga|celular|telefon'),
  defineTopic('housing', 'renta, alquiler, rentas', 'rent', 'renta|alquiler|arrend|rent\\b'),
  defineTopic('housing', 'mantenimiento', 'maintenance, upkeep', 'mantenim|mtto|condomin'),
  defineTopic('loans', 'hipoteca', 'mortgage', 'hipotec|infonavit|fovissste|mortgage'),
  defineTopic('food', 'café, cafés, cafecito(|s), cafetería(|s)', 'coffee, coffees, coffee shop(|s)', 'caf|coffee|starbucks|cielito|andatti|tim hortons|tierra garat'),
  defineTopic('food', 'tacos, taquería(|s), taquitos, taco', 'tacos', 'taco|taq'),
  defineTopic('food', 'pizza, pizzas', 'pizza, pizzas', 'pizz|domino|little caesar|papa john|benedetti'),
  defineTopic('food', 'hamburguesas', 'burgers', 'hamburgues|burger|mcdonald|carls|shake shack|wendy'),
  defineTopic('food', 'comida rápida', 'fast food', 'burger|mcdonald|carls|kfc|subway|domino|little caesar|pizza hut|popeyes|wendy'),
  defineTopic('food', 'comida a domicilio, (a |)domicilio, apps de comida, delivery', 'delivery, takeout, deliveries', 'uber ?eats|didi food|rappi|sin delantal|doordash'),
  defineTopic('food', 'bares, bar, antro(|s), chelas, cerveza(|s), cheve(|s), peda(|s), tragos, alcohol', 'bars, drinks, beer, booze', 'bar\\b|cantina|cervec|pub\\b|antro|mezcal|pulque|mccarthy'),
  defineTopic('groceries', 'tiendas de conveniencia, tiendita(|s)', 'convenience stores', 'oxxo|7 eleven|circle k|tiendas extra|abarrotes|miscelanea'),
  defineTopic('transport', 'taxis, taxi, apps de transporte', 'rides, ride, taxi(|s), cab(|s), rideshare, ride sharing', 'uber|didi|cabify|indrive|lyft|taxi'),
  defineTopic('transport', 'casetas, caseta, peaje(|s)', 'tolls, toll', 'capufe|iave|televia|pase|caseta|peaje|autopista|viapass'),
  defineTopic('transport', 'estacionamiento, estacionamientos, parquímetro(|s)', 'parking', 'estac|parki|parqui|kigo|pension'),
  defineTopic('transport', 'transporte público, camión, camiones', 'public transport, (public |)transit, public transportation', 'metro|mexibus|suburbano|movilidad|ecobici|stc'),
  defineTopic('subscriptions', 'streaming, (plataformas|servicios) de streaming, plataformas', 'streaming, streaming services', 'netflix|spotify|disney|hbo|max\\b|vix|prime|youtube|paramount|crunchy|mubi|claro video|deezer|tidal|dazn|apple (?:tv|music)'),
  defineTopic('health', 'farmacia, farmacias, medicina(|s), medicamento(|s)', 'pharmacy, pharmacies, drugstore(|s), medicine(|s), meds, medication(|s)', 'farm|fcia|botica|prixz|pharm'),
  defineTopic('health', 'doctores, doctor(|a), médico(|s), consulta(|s)', 'doctors, doctor', 'dra?\\b|doctor|consult|medic|clinica|hospital'),
  defineTopic('health', 'dentista, dentistas', 'dentist, dental', 'dent|odont|ortodon'),
  defineTopic('personal-care', 'gimnasio, gym, gimnasios', 'gym, fitness', 'gym|gimnas|smart ?fit|sports? (?:world|city)|fit|wellhub|totalpass|crossfit'),
  defineTopic('personal-care', 'estética, barbería, peluquería, corte(|s) de (pelo|cabello), belleza', 'haircuts, haircut, barber, hair, beauty', 'estetic|barber|peluq|salon|belleza'),
  defineTopic('entertainment', 'cine, cines, películas', 'movies, movie, cinema, movie tickets', 'cine'),
  defineTopic('entertainment', 'conciertos, concierto', 'concerts, concert', 'ticketmaster|superboletos|boletia|concierto'),
  defineTopic('entertainment', 'videojuegos, juegos', 'video games, games, gaming', 'steam|nintendo|playstation|xbox|epic games|riot|roblox|game'),
  defineTopic('travel', 'vuelos, vuelo, avión, aviones, boletos de avión, aerolíneas', 'flights, flight, airfare, airlines, plane tickets', 'aero|volaris|viva|air\\b|airlines|iberia|avianca|klm|lufthansa|vuelo'),
  defineTopic('travel', 'hoteles, hotel, hospedaje', 'hotels, hotel, lodging', 'hotel|airbnb|booking|inn\\b|hostal|marriott|hilton|hyatt|city express|camino real|fiesta americana'),
  defineTopic('shopping', 'ropa, zapatos, calzado', 'clothes, clothing, shoes', 'zara|bershka|pull|stradiv|h&m|c&a|shein|suburbia|old navy|uniqlo|levi|nike|adidas|flexi|bout|ropa|zapat|calzado|american eagle'),
  defineTopic('education', 'colegiaturas, colegiatura', 'tuition', 'colegi|universidad|instituto|escuela|tec\\b|uvm|unitec|tuition'),
  defineTopic('education', 'cursos, curso', 'courses, course', 'curso|platzi|udemy|coursera|domestika|crehana'),
  defineTopic('education', 'libros, librerías', 'books', 'libr|gandhi|sotano'),
  defineTopic('pets', 'veterinario, veterinaria, vete', 'vet, veterinarian', 'vet|banfield'),
  defineTopic('pets', 'comida para mascotas, croquetas, comida (del|para|para el|de mi|para mi) (perro|gato)', 'pet food, (dog|cat) food', 'petco|maskota|petsy|pets|croquet|kota'),
  defineTopic('insurance', 'seguro del auto, seguro (del|de|de mi) (auto|coche|carro)', 'car insurance, auto insurance', 'auto|qualitas|hdi|ana seguros|coche'),
  defineTopic('fees', 'intereses, interés', 'interest', 'interes'),
  defineTopic('fees', 'anualidad, anualidades', 'annual fee, annual fees', 'anual'),
];
