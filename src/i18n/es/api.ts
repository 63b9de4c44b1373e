import type english from '@i18n/en/api';

const strings: typeof english = {
  title: 'Claves de API',
  add: 'Nueva clave de API',
  create: 'Crear clave',
  empty: 'Aún no hay claves de API',
  emptyHint:
    'Con una clave, una pasarela de sensores o un sistema de gestión trabaja con sus tickets, máquinas y lecturas.',
  allCustomers: 'Todos los clientes',
  neverUsed: 'Nunca usada',
  lastUsed: 'Último uso: {{time}}',
  revokedAt: 'Revocada el {{time}}',
  revoke: 'Revocar',
  revokeNamed: 'Revocar {{name}}',
  revokeTitle: '¿Revocar {{name}}?',
  revokeMessage:
    'Todo lo que use esta clave dejará de funcionar al instante. No se puede deshacer.',
  developers: 'Para desarrolladores',
  baseUrl: 'Dirección',
  openApi: 'Descripción OpenAPI',
  scope: {
    readings: { write: 'Enviar lecturas', read: 'Ver lecturas' },
    tickets: { write: 'Escribir tickets', read: 'Ver tickets' },
    machines: { write: 'Editar máquinas', read: 'Ver máquinas' },
    orders: { write: 'Actualizar pedidos', read: 'Ver pedidos' },
    parts: { write: 'Fijar precios y existencias', read: 'Ver repuestos' },
    customers: { write: 'Editar clientes' },
    fees: { read: 'Ver cuotas de planes' },
  },
  form: {
    title: 'Clave',
    name: 'Nombre',
    nameHint:
      'Figura como autor en los tickets y el historial, también para los clientes.',
    scopes: 'Permisos',
    scopesHint: 'Una pasarela de sensores solo necesita «Enviar lecturas».',
    customerHint:
      'Para un sistema en las instalaciones de un cliente, elija ese cliente. La clave solo verá sus máquinas y escribirá en su nombre.',
  },
  token: {
    title: 'Su nueva clave',
    shownOnce:
      'Guarde esta clave ahora. Solo se muestra una vez y cualquiera que la tenga puede usarla.',
    copy: 'Copiar clave',
    share: 'Copiar o compartir',
    copied: 'Clave copiada.',
  },
  validation: {
    scopeRequired: 'Elija al menos un permiso.',
    scopeNotForCustomer:
      'La clave de un cliente solo puede usar lecturas y tickets, y ver máquinas y pedidos.',
  },
};

export default strings;
