import type english from '@i18n/en/parts';

const strings: typeof english = {
  title: 'Repuestos y existencias',
  part: 'Repuesto',
  add: 'Añadir repuesto',
  edit: 'Editar repuesto',
  choose: 'Elegir un repuesto',
  search: 'Referencia o nombre',
  empty: 'Aún no hay repuestos',
  emptyHint: 'Añada los repuestos que vende o utiliza en el mantenimiento.',
  noMatch: 'Ningún repuesto coincide',
  noMatchHint:
    'Pruebe con el inicio de la referencia o una palabra del nombre.',
  number: 'Referencia',
  name: 'Nombre',
  price: 'Precio',
  priceHint: 'Por unidad. Déjelo vacío para un precio a consultar.',
  priceOnRequest: 'Precio a consultar',
  currency: 'Moneda',
  stock: 'Existencias',
  available: 'Disponible',
  reserved: 'Reservado',
  backordered: 'Pendiente',
  inStock: '{{quantity, number}} en existencias',
  outOfStock: 'Sin existencias',
  backorderCount: '{{quantity, number}} por suministrar',
  note: 'Nota',
  restock: {
    title: 'Reponer',
    quantity: 'Cantidad recibida',
    hint: 'Primero se sirven los pedidos pendientes, del más antiguo al más reciente.',
  },
  count: {
    title: 'Corregir recuento',
    quantity: 'Contado en el almacén',
    hint: 'Incluya los repuestos reservados para pedidos. Previsto: {{quantity, number}}.',
  },
  movements: {
    title: 'Movimientos',
    empty: 'Aún no hay movimientos',
    emptyHint: 'Reponga el repuesto cuando llegue una entrega.',
    stockAfter: 'Disponible después: {{quantity, number}}',
    shortfall: 'Usado sin existencias: {{quantity, number}}',
  },
  reason: {
    opening: 'Existencias iniciales',
    count: 'Recuento corregido',
    import: 'Importado',
    restock: 'Reposición',
    workOrder: 'Usado en {{source}}',
    reservation: 'Reservado para {{source}}',
    cancellation: '{{source}} cancelado',
    revocation: '{{source}} pasa a pendiente',
  },
  sheet: {
    unavailable: 'Este repuesto no se puede pedir',
    offline: 'Los precios y las existencias necesitan conexión.',
  },
  validation: {
    wholeQuantity: 'Introduzca un número entero, sin separadores.',
  },
  refusals: {
    duplicatePartNumber: 'Ya existe un repuesto con la referencia {{number}}.',
    unknownPartNumber: 'Ningún repuesto tiene la referencia {{number}}.',
    stockTooLarge:
      'Las existencias de un repuesto no pueden superar {{limit, number}}.',
    tooManyOrdersAffected:
      'Esto cambiaría más de {{limit, number}} pedidos de {{number}} a la vez. Cambie las existencias en pasos más pequeños.',
  },
};

export default strings;
