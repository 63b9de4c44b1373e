import type english from '@i18n/en/directory';

const strings: typeof english = {
  name: 'Nombre',
  related: 'Ir a',
  emptyHint: 'Añada uno aquí o importe sus máquinas.',
  deleteTitle: '¿Eliminar {{name}}?',
  deleteMessage: 'Solo es posible si nada lo utiliza, y no se puede deshacer.',
  model: {
    many: 'Modelos',
    add: 'Nuevo modelo',
    edit: 'Renombrar el modelo',
    delete: 'Eliminar el modelo',
    empty: 'Aún no hay modelos',
  },
  customer: {
    many: 'Clientes',
    add: 'Nuevo cliente',
    edit: 'Editar el cliente',
    delete: 'Eliminar el cliente',
    empty: 'Aún no hay clientes',
    erpRef: 'Número en el ERP',
    erpRefHint: 'El número de este cliente en su ERP o CRM.',
  },
  refusals: {
    nameTaken: 'El nombre {{name}} ya está en uso.',
    modelInUse:
      'Aún hay máquinas (también archivadas), manuales u otros registros con este modelo.',
    customerInUse:
      'Este cliente aún tiene máquinas (también archivadas), personas, tickets u otros registros.',
    deletionDuringImport:
      'Hay una importación en curso. Inténtelo de nuevo cuando termine.',
  },
};

export default strings;
