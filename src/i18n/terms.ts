import { strings } from './strings';

/** A newline starts a paragraph. */
export const terms = strings(
  {
    title: 'Términos de uso',
    summary:
      'Alcorte te ayuda a entender tu dinero. No es un banco, no mueve tu dinero y no sustituye a un asesor.',
    sections: {
      service: {
        title: 'El servicio',
        text: 'Alcorte lee los estados de cuenta y tickets que subes y organiza tus finanzas. No se conecta a tu banco ni tiene relación con él. Al usar la app aceptas estos términos y el aviso de privacidad.',
      },
      accuracy: {
        title: 'Revisa lo que leemos',
        text: 'La lectura y las categorías son automáticas y pueden equivocarse. Por eso comparamos los movimientos con los totales del banco, te decimos si cuadran y te pedimos confirmarlos. El documento del banco es el que vale.\nUn recordatorio puede no llegar, así que pagar a tiempo sigue siendo tu responsabilidad.',
      },
      estimates: {
        title: 'Estimaciones, no asesoría',
        text: 'Los simuladores, el reporte de deducibles, el chat y los consejos son informativos. No son asesoría financiera ni fiscal, ni una oferta de crédito. Para deducir un gasto necesitas su factura (CFDI).',
      },
      account: {
        title: 'Tu cuenta',
        text: 'Sube solo documentos tuyos o que tengas permiso de usar, y cuida tu contraseña. No intentes ver datos de otras personas ni evadir los límites de tu plan.\nSin cuenta no hay respaldo: si pierdes el teléfono o desinstalas la app, puedes perder tus datos.',
      },
      plans: {
        title: 'Prueba y planes',
        text: 'Al crear tu cuenta recibes {{days}} días de Pro, una sola vez y sin tarjeta. Después pasas a Gratis, o al plan que hayas contratado, con todos tus datos. Cada plan incluye un número de lecturas al mes, que puedes ver en Planes.\nCuando hay compras disponibles, las cobra App Store o Google Play, que te muestra antes el precio y el periodo. Se renuevan hasta que las canceles en la tienda, donde también se piden los reembolsos.',
      },
      termination: {
        title: 'Si te vas',
        text: 'Puedes exportar tus datos y eliminar tu cuenta cuando quieras, en Ajustes. Eliminarla no cancela una suscripción: cancélala en la tienda.',
      },
      law: {
        title: 'Cambios y ley aplicable',
        text: 'El servicio puede cambiar o interrumpirse. Si estos términos cambian, verás aquí la nueva versión con su fecha. Se rigen por las leyes de México y no limitan tus derechos como consumidor.',
      },
    },
  },
  {
    title: 'Terms of use',
    summary:
      'Alcorte helps you understand your money. It is not a bank, moves no money and does not replace an adviser.',
    sections: {
      service: {
        title: 'The service',
        text: 'Alcorte reads the statements and receipts that you upload and organizes your finances. It does not connect to your bank and has no tie to it. By using the app you accept these terms and the privacy notice.',
      },
      accuracy: {
        title: 'Check what we read',
        text: 'Reading and categories are automatic and can be wrong. That is why we compare the transactions with the bank’s totals, tell you whether they match and ask you to confirm them. The bank’s document is the one that counts.\nA reminder may not arrive, so paying on time remains your responsibility.',
      },
      estimates: {
        title: 'Estimates, not advice',
        text: 'The simulators, the deductions report, the chat and the tips are for information. They are not financial or tax advice, nor an offer of credit. To deduct an expense you need its invoice (CFDI).',
      },
      account: {
        title: 'Your account',
        text: 'Upload only documents that are yours or that you may use, and keep your password safe. Don’t try to see other people’s data or to get around your plan’s limits.\nWithout an account there is no backup: if you lose the phone or uninstall the app, you can lose your data.',
      },
      plans: {
        title: 'Trial and plans',
        text: 'Creating your account gives you {{days}} days of Pro, once and with no card. You then move to Free, or to the plan that you bought, with all your data. Each plan includes a number of readings a month, which Plans shows.\nWhere purchases are available, the App Store or Google Play charges for them, and first shows you the price and the period. They renew until you cancel them in the store, which also handles refunds.',
      },
      termination: {
        title: 'If you leave',
        text: 'You can export your data and delete your account at any time, in Settings. Deleting it does not cancel a subscription: cancel that in the store.',
      },
      law: {
        title: 'Changes and governing law',
        text: 'The service can change or be interrupted. If these terms change, you will see the new version here with its date. They are governed by the laws of Mexico and don’t limit your rights as a consumer.',
      },
    },
  },
);
