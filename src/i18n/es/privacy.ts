import type english from '@i18n/en/privacy';

const strings: typeof english = {
  title: 'Privacidad',
  export: {
    user: {
      title: 'Mis datos',
      hint: 'Su cuenta y los tickets, mensajes, preguntas, pedidos y archivos que proceden de usted.',
      action: 'Exportar mis datos',
    },
    organization: {
      title: 'Toda la organización',
      hint: 'Todas las máquinas, tickets, historiales, ajustes y archivos, sin contraseñas ni claves.',
      action: 'Exportar todo',
    },
    again: 'Crear otra exportación',
    running:
      'Se está preparando la exportación. Puede salir de esta pantalla y volver después.',
    failed:
      'La exportación se interrumpió varias veces y no pudo completarse. Cree una nueva.',
    ready:
      'La exportación del {{time}} está lista. Se guarda hasta el {{date}}.',
    save: 'Guardar ZIP ({{size}})',
    saveVolume: 'Archivo {{number}} de {{total}} ({{size}})',
  },
  deletion: {
    title: 'Eliminar mi cuenta',
    hint: 'Se borran su nombre, sus datos de contacto y su acceso. Los tickets y el historial de las máquinas se conservan.',
    action: 'Solicitar la eliminación',
    confirmTitle: '¿Solicitar la eliminación?',
    confirmMessage:
      'Un administrador la confirma en un plazo de {{days}} días. Hasta entonces puede retirar la solicitud. Guarde antes sus datos y certificados.',
    confirm: 'Solicitar',
    pending:
      'Ha solicitado la eliminación. Un administrador debe confirmarla antes del {{date}}.',
    withdraw: 'Retirar la solicitud',
  },
  organization: {
    title: 'Eliminar la organización',
    hint: 'Pasados {{days}} días se eliminan definitivamente todas las cuentas, máquinas, tickets y archivos, incluida su propia cuenta.',
    action: 'Programar la eliminación',
    message:
      'El equipo y los clientes ven un aviso de inmediato. Cualquier administrador puede cancelarla durante {{days}} días. Para confirmar, escriba «{{name}}».',
    scheduled:
      'Esta organización se eliminará el {{time}}, con su cuenta y todos los datos. Exporte antes lo que necesite.',
    cancel: 'Conservar la organización',
  },
  ownAccount: {
    title: '¿Eliminar su cuenta?',
    message:
      'Sus datos de contacto y su acceso se borran de inmediato. Puede volver a registrarse más adelante.',
    action: 'Eliminar',
  },
  deleted: {
    title: 'Su cuenta se ha eliminado',
    message:
      'Sus datos personales se han borrado. Cierre la sesión para limpiar también este dispositivo.',
  },
  requests: {
    title: 'Solicitudes de borrado',
    open: 'Abiertas',
    erased: 'Borradas',
    waiting_one: '{{count}} solicitud de borrado',
    waiting_other: '{{count}} solicitudes de borrado',
    due: 'Vence el {{date}}',
    overdue: 'Vencida el {{date}}',
    empty: 'No hay solicitudes abiertas',
    emptyHint:
      'Cuando alguien pida eliminar su cuenta, tendrá {{days}} días para confirmarlo aquí.',
  },
  log: {
    empty: 'Aún no hay borrados',
    emptyHint:
      'Cada borrado queda registrado aquí, sin el nombre de la persona.',
    running: 'Borrando…',
    completed: 'Borrado el {{date}}',
    requested: 'Solicitado el {{date}}',
    confirmedBy: 'Confirmado por {{name}}',
  },
  erasure: {
    title: 'Borrar datos personales',
    erased: 'Qué se borra',
    erasedDetails:
      'Nombre, correo electrónico, teléfonos y acceso. También sus chats del manual, cursos y certificados, guardias, correos originales, transcripciones y grabaciones.',
    kept: 'Qué se conserva',
    keptDetails:
      'Tickets, mensajes, adjuntos, órdenes de trabajo, pedidos y el historial de las máquinas. Ya no se indica su autor.',
    typedText: 'Borrar también de los textos',
    typedTextHint:
      'Sustituye el nombre completo, la dirección y los números por […] en firmas, mensajes y notas. El historial muestra entonces esos textos como suprimidos.',
    action: 'Borrar',
    confirmTitle: '¿Borrar los datos de esta persona?',
    confirmMessage: 'No se puede deshacer.',
  },
  refusals: {
    deletionNotRequested:
      'Esta persona no tiene ninguna solicitud abierta. Para borrar sus datos de todos modos, desactívela primero.',
    wrongOrganizationName: 'Ese no es el nombre de esta organización.',
    organizationDeletionStarted:
      'La eliminación ha comenzado y ya no se puede cancelar.',
    tooManyExports:
      'Puede hacer {{limit}} exportaciones al día. Inténtelo mañana.',
  },
};

export default strings;
