import type english from '@i18n/en/contacts';

const strings: typeof english = {
  title: 'Contactos',
  new: 'Nuevo contacto',
  edit: 'Editar contacto',
  search: 'Buscar contactos',
  usesApp: 'Usa la app',
  noAddress: 'Sin correo electrónico',
  empty: {
    title: 'Aún no hay contactos',
    message:
      'Añada a quienes llaman o escriben en lugar de usar la app. Sus correos se convertirán en tickets de su máquina.',
  },
  noMatch: {
    title: 'Ningún contacto encontrado',
    message: 'Pruebe con las primeras letras del nombre.',
  },
  form: {
    name: 'Nombre',
    email: 'Correo electrónico',
    emailHint: 'Aquí se envían las respuestas a sus tickets.',
    phone: 'Teléfono',
    language: 'Idioma de los correos',
  },
  deletion: {
    label: 'Eliminar a {{name}}',
    title: '¿Eliminar a {{name}}?',
    message:
      'No recibirá más correos y los suyos esperarán en Clasificación. Su nombre sigue en los tickets anteriores.',
  },
  noPeople: 'Este cliente aún no tiene usuarios ni contactos.',
  recipients: { title: 'Quién recibe las respuestas' },
  cc: {
    label: 'Copias',
    hint: 'Reciben por correo cada respuesta pública.',
    count: '+ {{count}} en copia',
    proposalCount: '{{count}} por aprobar',
    proposed:
      '{{address}} figuraba en un correo sobre este ticket y no recibe respuestas hasta que usted lo apruebe.',
    approve: 'Aprobar',
    decline: 'Rechazar',
  },
  refusals: {
    addressTaken:
      '{{address}} ya pertenece a otro usuario o contacto de su organización.',
    tooManyCc: 'Un ticket admite como máximo {{limit}} personas en copia.',
  },
};

export default strings;
