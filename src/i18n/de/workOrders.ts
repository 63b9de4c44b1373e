import type english from '@i18n/en/workOrders';

const strings: typeof english = {
  title: 'Arbeitsauftrag',
  kind: 'Art',
  dueAt: 'Fällig',
  createdAt: 'Erstellt',
  checklist: 'Checkliste',
  noChecklist: 'Dieser Arbeitsauftrag hat keine Checkliste.',
  related: 'Zugehörig',
  link: { alarm: 'Alarm', ticket: 'Ticket', machine: 'Maschine' },
  type: {
    preventive: 'Vorbeugend',
    corrective: 'Instandsetzung',
    predictive: 'Vorausschauend',
  },
  status: {
    planned: 'Geplant',
    in_progress: 'In Arbeit',
    done: 'Erledigt',
    cancelled: 'Storniert',
  },
};

export default strings;
