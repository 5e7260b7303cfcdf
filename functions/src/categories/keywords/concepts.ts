import type { KeywordTable } from './types';

/** What people type as a transfer's concept. These replace a merchant keyword of equal spelling. */
export const CONCEPT_KEYWORDS: KeywordTable = {
  housing: {
    trade: `renta, rta, alquiler, mantenimiento, mant, manto, mtto, mantto, mmto, cuota vecinal, vigilancia
      cuota condominal, cuota extraordinaria, limpieza, aseo, pintor, jardin, roomie, fumigacion`,
    hint: `depa, depto, dpto, departamento, casa, cuarto, reparacion, sala, refri, lavadora`,
  },
  utilities: {
    trade: `luz, agua, gas, internet, wifi, cable, telefono, cel, celular, plan cel, pipa`,
  },
  groceries: { trade: `super, despensa, mandado, mercado, pan, leche, carne, garrafones, tienda` },
  food: {
    trade: `comida, comidita, cena, cenita, desayuno, almuerzo, cerveza, cheve, chela, pollo, tragos
      refresco, carnita asada, propina, alimentos`,
  },
  transport: {
    trade: `pension auto, pension coche, pension carro, servicio auto, servicio coche, servicio carro
      servicio del coche, servicio del carro, mantenimiento auto, mantenimiento coche, mantenimiento carro
      mantenimiento del coche, mantenimiento del carro, ride, aventon, tag, camion`,
    hint: `coche, carro, auto, camioneta`,
  },
  fuel: { trade: `gasolina, gaso, gasofa` },
  health: {
    trade: `dr, dra, doc, analisis, estudios medicos, sesion, brackets, limpieza dental, operacion, psico
      honorarios medicos, cita medica, tratamiento, pastillas, nutri`,
  },
  education: {
    trade: `cole, coleg, clase, semestre, cuatrimestre, utiles, uniforme escolar, transporte escolar
      cuota escolar, examen, asesoria escolar, graduacion, uni, maestra, maestro de, miss`,
  },
  'personal-care': { trade: `corte, tinte, gelish, mensualidad gym, coach, lavada` },
  pets: {
    trade: `perro, gato, paseo perro, paseador, comida perro, comida gato, vacuna perro, bano perro`,
  },
  travel: { trade: `avion, boletos avion, reservacion, cabana, viaticos, playa` },
  entertainment: {
    trade: `
      entradas, partido, quiniela, arbitraje, fut, renta cancha, renta de cancha, boleto`,
  },
  shopping: { trade: `zapatos, blusa, pantalon, chamarra, laptop, iphone, audifonos, catalogo` },
  subscriptions: { trade: `disney, prime, plan familiar` },
  insurance: { trade: `seguro, seguro coche, seguro carro, prima de seguro` },
  government: { trade: `isr, imss, licencia, visa, acta` },
  loans: {
    trade: `credito, mensualidad auto, mensualidad coche, mensualidad carro, mensualidad del coche
      mensualidad del carro, mensualidad moto, mensualidad casa, abono coppel, abono elektra`,
  },
  'card-payment': {
    trade: `tarjeta, tarjeta de credito, tarjeta credito, tdc, tc, amex, nu credito, credito nu, no generar intereses`,
  },
  'own-transfer': {
    trade: `ahorro, inversion, invertir, cetes, fondo de emergencia, mi cuenta, mis cuentas, mi otra cuenta
      cuenta propia, entre cuentas, fondeo, guardadito, ppr`,
  },
  sent: {
    qualifier: `tanda, cundina, pension alimenticia, manutencion`,
    trade: `regalo, regalito, cumple, cumpleanos, felicidades, domingo, mesada, cooperacion, coperacha, posada`,
  },
};
