import type english from '@i18n/en/people';

const strings: typeof english = {
  title: 'Personas',
  person: 'Persona',
  search: 'Nombre o correo',
  invite: 'Invitar a personas',
  deactivated: 'Cuenta desactivada',
  group: {
    staff: 'Equipo',
    customers: 'Clientes',
    deactivated: 'Desactivados',
  },
  empty: {
    title: 'No hay nadie',
    staff: 'Invite a sus compañeros.',
    customers: 'Las personas aparecen aquí cuando aceptan una invitación.',
    deactivated: 'Aquí figuran las personas a las que retira el acceso.',
    search: 'Escriba el nombre o el correo desde la primera letra.',
  },
  role: {
    action: 'Cambiar el rol',
    title: '¿Cambiar el rol de {{name}}?',
  },
  deactivate: {
    action: 'Desactivar',
    title: '¿Desactivar a {{name}}?',
    message:
      'El acceso, los avisos y los correos terminan de inmediato. Lo que escribió se conserva.',
  },
  reactivate: {
    action: 'Reactivar',
    title: '¿Reactivar a {{name}}?',
    message: 'Recupera el acceso de inmediato, con el mismo rol.',
  },
  consequence: {
    self: 'Es su propia cuenta: solo otro administrador podrá deshacerlo.',
    staff:
      'Los tickets y órdenes de trabajo abiertos quedan sin asignar y se eliminan sus guardias.',
    admin:
      'Las invitaciones de este administrador caducan y se revocan las claves de API que creó. Dé antes claves nuevas a los sistemas conectados.',
  },
  mail: {
    addresses: 'Direcciones de correo',
    addressesHint:
      'Hasta {{limit}}, cada una con su código. Déjelo vacío para entregar usted un código.',
    language: 'Idioma del correo',
    send: 'Enviar invitaciones',
    sent_one: '{{count}} invitación está en camino.',
    sent_other: '{{count}} invitaciones están en camino.',
    skipped: 'Sin invitar, porque ya figuran en Personas: {{addresses}}',
  },
  refusals: {
    lastAdmin:
      'Una organización necesita un administrador. Nombre antes a otra persona o elimine la organización en Privacidad.',
    inviteMailUnavailable:
      'Este servidor no puede enviar correo. Deje las direcciones vacías y entregue un código.',
    tooManyInvites:
      'Esto supera el límite diario de invitaciones y no se envió ninguna. Continúe mañana o entregue códigos.',
    tooManyInvitesTo:
      '{{address}} ya recibió demasiadas invitaciones hoy. Quítela para enviar las demás.',
  },
  validation: {
    addressList:
      'Escriba direcciones como nombre@empresa.es, separadas por comas o líneas.',
  },
};

export default strings;
