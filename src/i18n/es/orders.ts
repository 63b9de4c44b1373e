import type english from '@i18n/en/orders';

const strings: typeof english = {
  title: 'Pedidos',
  order: 'Pedido',
  orderParts: 'Pedir repuestos',
  filter: {
    all: 'Todos',
    open: 'Abiertos',
    shipped: 'Enviados',
    cancelled: 'Cancelados',
  },
  empty: 'No hay pedidos aquí',
  emptyHint: 'Elija una máquina y añada sus repuestos al carrito.',
  status: {
    draft: 'Borrador',
    submitted: 'Realizado',
    confirmed: 'Confirmado',
    shipped: 'Enviado',
    cancelled: 'Cancelado',
  },
  backorder: 'Suministro pendiente',
  andMore: '{{name}} y {{quantity, number}} más',
  machine: 'Máquina',
  customer: 'Cliente',
  orderedBy: 'Pedido por',
  orderedAt: 'Fecha',
  erpRef: 'Número en el ERP',
  parts: 'Repuestos',
  total: 'Total',
  totalIn: 'Total en {{currency}}',
  unpriced: 'Los repuestos con precio a consultar no se incluyen en el total.',
  delivery: 'Entrega',
  deliverySite: 'Lugar de entrega',
  deliverySiteHint: 'La dirección y quién recibe los repuestos.',
  reference: 'Número de orden de compra',
  related: 'Relacionado',
  progress: 'Seguimiento',
  source: {
    ticketId: 'Ticket',
    workOrderId: 'Orden de trabajo',
    mapRunId: 'Diagnóstico',
  },
  change: {
    confirmed: {
      action: 'Confirmar pedido',
      message: 'El cliente ya no podrá cancelarlo.',
    },
    shipped: {
      action: 'Marcar como enviado',
      message: 'Todo el pedido constará como enviado. No se puede deshacer.',
    },
    cancelled: {
      action: 'Cancelar pedido',
      message:
        'Los repuestos reservados vuelven a las existencias. No se puede deshacer.',
    },
  },
  notNow: 'Ahora no',
  shipsBackorder:
    'Los repuestos pendientes no se descontarán de las existencias. Si pasaron por su almacén, repóngalos primero.',
  cart: {
    title: 'Carrito',
    add: 'Añadir al carrito',
    update: 'Actualizar carrito',
    contains: 'En su carrito: {{quantity}}',
    full: 'Un carrito admite como máximo {{limit, number}} repuestos distintos. Realice primero el pedido.',
    empty: 'Su carrito está vacío',
    unavailable: 'No es posible hacer pedidos',
    emptyHint: 'Elija repuestos del catálogo o introduzca una referencia.',
    openCatalogue: 'Abrir catálogo',
    addByNumber: 'Añadir por referencia',
    quantity: 'Cantidad',
    quantityError: 'Introduzca un número entero de 1 a {{limit, number}}.',
    decrease: 'Uno menos',
    increase: 'Uno más',
    remove: 'Quitar {{name}}',
    priceChanged: 'El precio ha cambiado. Antes: {{price}}.',
    shortStock: 'Por suministrar más tarde: {{quantity, number}}',
    linkedTo: 'El pedido se vinculará a este registro.',
    unlink: 'Quitar vínculo',
    offline:
      'Para pedir hace falta conexión. Su carrito se conserva en este dispositivo.',
    offlineNotSaved: 'Para pedir hace falta conexión.',
    checkFields: 'Revise los campos marcados.',
    submit: 'Realizar pedido',
    discard: 'Descartar carrito',
  },
  refusals: {
    priceChanged:
      'El precio de {{number}} ha cambiado, por lo que no se ha pedido nada. Revise el nuevo precio y vuelva a enviarlo.',
    cartAlreadyOrdered:
      'Este carrito ya se pidió como {{order}}, antes de sus últimos cambios. Si lo envía de nuevo, hará un segundo pedido.',
    invalidOrderSource:
      'El registro vinculado no pertenece a esta máquina. Quite el vínculo y vuelva a enviarlo.',
    wrongOrderStatus: 'El estado del pedido ya no lo permite.',
  },
};

export default strings;
