import type english from '@i18n/en/workOrders';

const strings: typeof english = {
  title: 'Orden de trabajo',
  kind: 'Tipo',
  dueAt: 'Vence',
  doneDate: 'Realizada el',
  overdue: 'Vencida',
  assignee: 'Técnico',
  signedBy: 'Firmada por',
  assign: 'Asignar',
  changeStatus: 'Cambiar el estado',
  shareReport: 'Compartir el informe',
  visibleToCustomer: 'El propietario de la máquina puede leerlo.',
  checklist: 'Lista de control',
  noChecklist: 'Esta orden de trabajo no tiene lista de control',
  related: 'Relacionado',
  link: {
    plan: 'Plan de mantenimiento',
    alarm: 'Alarma',
    ticket: 'Ticket',
    machine: 'Máquina',
  },
  type: {
    preventive: 'Preventivo',
    corrective: 'Correctivo',
    predictive: 'Predictivo',
  },
  status: {
    planned: 'Planificada',
    in_progress: 'En curso',
    done: 'Terminada',
    cancelled: 'Cancelada',
  },
  transition: {
    start: 'Empezar',
    signOff: 'Firmar',
    cancel: 'Cancelar la orden',
    reopen: 'Reabrir',
  },
  items: {
    progress: 'Hechos: {{checked}} de {{total}}',
    checked: 'Hecho',
    unchecked: 'No hecho',
  },
  time: {
    tile: 'Tiempo',
    title: 'Tiempo empleado',
    message: 'Introduzca el total de esta orden de trabajo.',
    hours: 'Horas',
    minutes: 'Minutos',
  },
  parts: {
    tile: 'Repuestos',
    title: 'Repuestos utilizados',
    add: 'Añadir repuesto',
    order: 'Pedir repuestos',
    empty: 'Sin repuestos utilizados',
    stockHint:
      'Las existencias se descuentan al firmar. Los repuestos pedidos para esta orden no se descuentan otra vez.',
    quantity: 'Cantidad',
    quantityError: 'Introduzca un número entero de 1 a {{limit}}.',
  },
  photos: {
    title: 'Fotos',
    add: 'Añadir fotos o archivos',
    empty: 'Sin fotos',
    removeTitle: '¿Eliminar este archivo?',
  },
  schedule: {
    title: 'Cuándo vence',
    fixed: 'Esta orden conserva su propia fecha. Según el plan:',
  },
  reschedule: {
    title: 'Reprogramar',
    planMessage: 'El plan ya no moverá esta orden de trabajo.',
  },
  cancel: {
    title: '¿Cancelar esta orden de trabajo?',
    planMessage: 'El plan continúa. Su próxima orden se cuenta desde hoy.',
    reason: 'Motivo de la cancelación',
    keep: 'Conservar',
  },
  signOff: {
    title: 'Firmar este trabajo',
    message: 'Se registra a su nombre y no se podrá modificar después.',
    uncheckedReason: 'Motivo de los puntos sin marcar',
    uncheckedCount_one: '{{count}} punto de la lista no está hecho.',
    uncheckedCount_other: '{{count}} puntos de la lista no están hechos.',
    notes: 'Notas',
  },
  form: {
    new: 'Nueva orden',
    create: 'Crear la orden de trabajo',
    work: 'El trabajo',
    title: 'Título',
    checklistHint: 'Un punto por línea.',
  },
  unsent: {
    count_one:
      '{{count}} cambio está guardado en este dispositivo y aún no se ha enviado.',
    count_other:
      '{{count}} cambios están guardados en este dispositivo y aún no se han enviado.',
    refused:
      'No se aceptaron datos de mantenimiento registrados en este dispositivo.',
    review: 'Revisar',
    discardTitle: '¿Descartar lo no enviado?',
    discardMessage_one: 'Se eliminará {{count}} cambio de este dispositivo.',
    discardMessage_other:
      'Se eliminarán {{count}} cambios de este dispositivo.',
  },
  validation: {
    timeSpentTooLong: 'Introduzca 1000 horas como máximo.',
  },
  refusals: {
    workOrderDone: 'Esta orden de trabajo ya está firmada.',
    workOrderNotDone:
      'El informe estará disponible cuando se haya enviado la firma.',
    workOrderCancelled:
      'Esta orden se ha cancelado. Reábrala desde su estado e inténtelo de nuevo.',
    uncheckedReasonRequired:
      'Hay puntos de la lista sin hacer. Firme de nuevo e indique un motivo.',
    tooManyWorkOrderParts:
      'Una orden admite como máximo {{limit}} repuestos distintos.',
    tooManyWorkOrderFiles:
      'Una orden admite como máximo {{limit}} fotos y archivos.',
  },
};

export default strings;
