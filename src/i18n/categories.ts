import { strings } from './strings';

export const categories = strings(
  {
    title: 'Categorías y reglas',
    own: 'Tus categorías',
    noneOwn: '¿Te falta una? Crea las tuyas, como Regalos o Bebé, y úsalas en toda la app.',
    add: 'Nueva categoría',
    edit: 'Editar categoría',
    kind: 'Cuenta como',
    icon: 'Icono',
    iconNumber: 'Icono {{number}}',
    nameTaken: 'Ya hay una categoría con ese nombre.',
    remove: {
      title: '¿Eliminar {{name}}?',
      message: 'Sus movimientos pasan a {{fallback}}. Sus reglas y presupuestos se eliminan.',
      confirm: 'Eliminar categoría',
    },
    rules: 'Tus reglas',
    noRules:
      'Cuando cambies la categoría de un movimiento, te ofreceremos recordarla para ese comercio.',
    seeTransactions: 'Ver movimientos',
    removeRule: 'Quitar la regla de {{merchant}}',
    ruleRemoved: 'Regla eliminada. Tus movimientos no cambian.',
    offer: {
      title: '¿{{merchant}} siempre va en {{category}}?',
      others_one: 'Cambiamos 1 movimiento más de este comercio y lo recordamos para los próximos.',
      others_other:
        'Cambiamos {{count}} movimientos más de este comercio y lo recordamos para los próximos.',
      future: 'Lo recordamos para tus próximos estados de cuenta.',
      changeAll: 'Cambiar todos y recordar',
      remember: 'Recordar',
      onlyThis: 'Solo este',
    },
  },
  {
    title: 'Categories and rules',
    own: 'Your categories',
    noneOwn: 'Missing one? Make your own, such as Gifts or Baby, and use them across the app.',
    add: 'New category',
    edit: 'Edit category',
    kind: 'Counts as',
    icon: 'Icon',
    iconNumber: 'Icon {{number}}',
    nameTaken: 'A category already has that name.',
    remove: {
      title: 'Delete {{name}}?',
      message: 'Its transactions move to {{fallback}}. Its rules and budgets are deleted.',
      confirm: 'Delete category',
    },
    rules: 'Your rules',
    noRules: 'When you change a transaction’s category, we offer to remember it for that merchant.',
    seeTransactions: 'See transactions',
    removeRule: 'Remove the rule for {{merchant}}',
    ruleRemoved: 'Rule removed. Your transactions stay as they are.',
    offer: {
      title: 'Always put {{merchant}} in {{category}}?',
      others_one: 'We change 1 more transaction from this merchant and remember it from now on.',
      others_other:
        'We change {{count}} more transactions from this merchant and remember it from now on.',
      future: 'We remember it for your next statements.',
      changeAll: 'Change all and remember',
      remember: 'Remember',
      onlyThis: 'Only this one',
    },
  },
);
