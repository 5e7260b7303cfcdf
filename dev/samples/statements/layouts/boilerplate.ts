// Text that surrounds the movements. Its dates and amounts must never become rows.

export const HOLDER = `
  30 PERSONA DE EJEMPLO
  30 AV 5 DE MAYO 1204 INT 3
  30 COL 20 DE NOVIEMBRE C.P. 06000
  30 Documento de ejemplo con datos inventados`;

export const LEGAL_TEXT = `
  30 Tiene 90 días naturales contados a partir de la fecha de corte para presentar una aclaración.
  30 Los depósitos están garantizados hasta por 400,000 UDIS por persona. Valor de la UDI al {previousEnd}: 8.54
  30 Unidad Especializada de Atención a Usuarios: 55 5000 0000. CONDUSEF: 800 999 8080 y 55 5340 0999.`;

export const PROMOTION = `
  30 ¡Aprovecha! Del 01/06/2025 al 31/12/2027 recibe $500.00 al domiciliar un servicio de más de $1,200.00
  30 Pide tu tarjeta de crédito con una línea de hasta $150,000.00. CAT promedio 68.40% sin IVA.`;

export const TAX_RECEIPT = `
  30 Este documento es una representación impresa de un CFDI
  30 Folio Fiscal: | 170 0A1B2C3D-0000-4000-8000-00AA11BB22CC
  30 Fecha y hora de certificación: | 170 {end:yyyy-MM-dd}T23:10:44
  30 Cantidad | 90 Clave | 170 Descripción | 400> Valor unitario | 500> Importe
  30 1 | 90 84121500 | 170 Servicios de facturación | 400> 0.01 | 500> 0.01
  340 Subtotal | 500> 0.01
  340 IVA 16% | 500> 0.00
  340 Total | 500> 0.01
  30 Sello Digital:
  30 kQ3v09MAR25xT1+pL0aZ7/12.50uYw8nB4cD6eF2gH5jK9mN1oP3qR7sT0uV4wX8yZ==`;

/** A plain summary, for cards whose own is not documented. */
export const CARD_SUMMARY = `
  30 Número de tarjeta | 290> 5288 4300 0000 {last4} | 320 Saldo anterior | 580> {$opening}
  30 Fecha límite de pago | 290> {due:d de mmmm de yyyy} | 320 Compras y cargos | 580> {$sum:out}
  30 Pago mínimo | 290> {$minimum} | 320 Pagos y abonos | 580> {$sum:in}
  30 Pago para no generar intereses | 290> {$noInterest} | 320 Saldo al corte | 580> {$closing}
  30 Límite de crédito | 290> {$limit} | 320 Crédito disponible | 580> {$available}`;
