import type english from '@i18n/en/home';

const strings: typeof english = {
  title: 'Inicio',
  alerts: 'Avisos',
  seeAll: 'Ver todos',
  figure: {
    open: 'Tickets abiertos',
    atRisk: 'En riesgo',
    unassigned: 'Sin asignar',
    waiting: 'Esperan su respuesta',
  },
  claims_one: '{{count}} máquina por confirmar',
  claims_other: '{{count}} máquinas por confirmar',
  tickets: {
    title: 'Tickets abiertos',
    none: 'No hay tickets abiertos',
    hint: 'Los nuevos aparecen aquí por plazo.',
  },
  shortcuts: 'Accesos directos',
  shortcut: {
    Tickets: 'Tickets',
    Machines: 'Máquinas',
    ManualChat: 'Preguntar al manual',
    Documents: 'Documentos',
    Articles: 'Base de conocimiento',
    Alarms: 'Alarmas',
    OnCall: 'Guardias',
    LogCall: 'Registrar llamada',
    QuestionGroups: 'Preguntas por revisar',
    Reports: 'Informes',
    Triage: 'Clasificación',
    Contacts: 'Contactos',
  },
  group: {
    service: 'Servicio',
    library: 'Conocimientos',
  },
  setup: {
    title: 'Primeros pasos',
    progress: '{{done}} de {{total}} hechos',
    step: {
      machines: 'Importar las máquinas',
      manuals: 'Subir el primer manual',
      terms: 'Fijar los plazos de servicio',
      team: 'Invitar al equipo',
      customers: 'Invitar a un cliente',
      mailbox: 'Conectar el buzón',
    },
    hide: 'Ocultar',
    hideTitle: '¿Ocultar los primeros pasos?',
    hideMessage:
      'Desaparecen para todos los administradores. Sus pantallas siguen en Ajustes y en el inicio.',
  },
};

export default strings;
