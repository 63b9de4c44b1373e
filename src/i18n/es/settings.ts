import type english from '@i18n/en/settings';

const strings: typeof english = {
  title: 'Ajustes',
  group: {
    account: 'Su cuenta',
    organization: 'Organización',
    service: 'Servicio',
    connections: 'Conexiones',
    data: 'Datos',
  },
  language: 'Idioma',
  changeName: 'Cambiar el nombre',
  nameHint: 'Los demás lo ven en sus tickets y mensajes.',
  organizationNameHint:
    'Los clientes lo ven en la aplicación y en sus correos.',
  timeZone: 'Zona horaria',
  timeZoneHint:
    'El mantenimiento pendiente se avisa a las 06:00 de esta zona horaria.',
  version: 'Versión {{version}}',
  modules: {
    title: 'Módulos',
    heading: 'Lo que utiliza',
    alwaysOn: 'Las máquinas, los tickets y el historial siempre están activos.',
    hint: {
      manuals: 'PDF por modelo y respuestas con sus fuentes',
      knowledge: 'Artículos de su servicio técnico',
      maintenance: 'Planes, vencimientos y órdenes de trabajo',
      decisionMaps: 'Diagnóstico paso a paso',
      parts: 'Catálogo, existencias y pedidos',
      iot: 'Si se desactiva, se rechazan las lecturas entrantes',
      onCall: 'Turnos y un número al que llaman los clientes',
      academy: 'Cursos, cuestionarios y certificados',
      remoteSupport: 'Vídeo en directo con marcas y subtítulos',
    },
    disable: 'Desactivar',
    disableTitle: '¿Desactivar «{{module}}»?',
    disableMessage:
      'Desaparece de inmediato para el personal y los clientes, aunque lo incluya un plan de servicio. Sus datos se conservan y vuelven al activarlo de nuevo.',
  },
};

export default strings;
