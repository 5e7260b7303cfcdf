import type { SystemCategoryId } from '@alcorte/domain/categories';
import type { Phrases } from './phrases';

/** Phrases for a whole category, besides its name. Phrases for a part of one are topics. */
export const CATEGORY_PHRASES: Partial<Record<SystemCategoryId, Phrases>> = {
  groceries: {
    es: `supermercado(|s), supers, despensa, (el|en|de|del) mandado, abarrotes, viveres
      compras (del|de|en el) (super|supermercado|mandado)
      (hacer|haciendo) (el|la) (super|despensa|mandado), super mercado, comestibles
      autoservicio(|s), (en|de) compras (del|de) (super|supermercado|mandado)`,
    en: 'grocery(| store| stores| shopping), supermarket(|s), food shopping',
  },
  food: {
    es: `comidas
      (comer|comiendo|comida|comidas|cenar|comi)( fuera| afuera| en la calle| fuera de casa)
      comer, comiendo, salir a (comer|cenar), salidas a comer, restaurante(|s), restoran(|es)
      alimentos, alimentacion, tragadera, tragar, comidita, (comida|comidas) y bebida(|s)
      antojos, antojitos, restaurant, comedera, (comer|comida) en restaurantes, cenas, cenar`,
    en: `restaurant(|s), (eating|eat|ate|dining|dine) out, dining, meals
      food and drink(|s), dinner(|s) out, out to eat`,
  },
  transport: {
    es: 'transportes, transportacion, transportarme, moverme, movilidad, traslados, pasajes',
    en: 'transportation, getting around, commut(e|ing)',
  },
  fuel: {
    es: `gasolinera(|s), gasolinas, gasolineria, gasofa, gaso, la gas, combustible
      (llenar el |)tanque, gasolina (del|para el|de mi|al) (coche|carro|auto)
      (le |)(puse|eche) al (coche|carro|tanque), magna, nafta`,
    en: 'gas, gasoline, petrol, gas station(|s), (fill|filled|filling) up',
  },
  housing: { es: 'casa, hogar, depa', en: 'home, house, household' },
  utilities: {
    es: 'servicios (basicos|del hogar|de la casa|publicos), recibos de la casa',
    en: 'utility(| bill| bills), (on|in|household) bills',
  },
  subscriptions: {
    es: `suscripcion, subscripci(on|ones), membresia(|s), (suscripciones|servicios) de suscripcion
      suscrit(o|a)`,
    en: 'subscription, subs, membership(|s), subscription services, subscribed',
  },
  shopping: { es: '(en|de|categoria) compras', en: '' },
  health: {
    es: `gastos (medicos|de salud), cosas medicas, medica(|s)
      (doctores|medicos|doctor) y (medicinas|farmacia|farmacias)`,
    en: 'healthcare, health care, medical',
  },
  education: { es: 'escuela(|s), estudios, escolares, educativos', en: 'school(|ing)' },
  entertainment: {
    es: 'diversion, ocio, divertirme, salidas, entretenerme, esparcimiento, recreacion',
    en: 'fun, leisure',
  },
  travel: {
    es: 'viaje, viajar, viajando, vacaciones',
    en: 'trip(|s), travel(l|)ing, travels, vacation(|s), holidays',
  },
  'personal-care': { es: 'cuidados personales, arreglo personal', en: 'self care, grooming' },
  pets: {
    es: 'mascota, perr(o|a|os|ito|ita|itos|hijo|hijos), gat(o|a|ito|itos), michi(|s), lomito(|s), firulais',
    en: 'pet, dog(|s), cat(|s), puppy',
  },
  insurance: { es: 'seguro, aseguradora(|s), poliza(|s)', en: 'insurances, premiums' },
  fees: {
    es: `comision(|es)(| bancarias| del banco), intereses y comisiones
      (comisiones|intereses) (o|y) (intereses|comisiones), cargos (bancarios|del banco)
      (cobro|cobrado|cobra) el banco, banco me (cobro|ha cobrado), (cobraron|cobrado) los bancos
      cuotas`,
    en: '(bank |banking |)fee(|s), bank charge(|s|d), commission(|s), interest (and|or) fees, fees or interest',
  },
  government: { es: 'impuesto(|s), tramite(|s), gobierno', en: 'tax(|es), government, permits' },
  donations: {
    es: 'donativo, donaci(on|ones), don(e|ado), caridad',
    en: 'donat(e|ed|ion), charity, charities',
  },
  loans: { es: 'prestamo, creditos', en: 'loan' },
  cash: {
    es: `retir(o|os|e|ado), saque, sacado, cajero(|s)(| automatico| automaticos), disposiciones
      retiros de efectivo, dispuse`,
    en: 'withdraw(|n|al|als), withdrew, atm(|s), (take|took|taken|pull|pulled) out',
  },
  sent: { es: 'otras personas, terceros', en: 'other people, others, people' },
  salary: {
    es: 'sueldos, salario, nomina(|s), quincena(|s), chamba, trabajo, raya',
    en: `paycheck(|s), payroll, wage(|s), job, work, employer, pay check, (my|total) pay
      pay(| )day`,
  },
  interest: {
    es: 'rendimiento, intereses ganados',
    en: 'yield(|s), cashback, cash back, interest income',
  },
  'card-payment': { es: 'pagos (de|a) tarjeta(|s)', en: 'card payments' },
  'own-transfer': {
    es: 'entre (mis |)cuentas(| propias), traspaso(|s)',
    en: 'between (my |my own |)accounts',
  },
};
