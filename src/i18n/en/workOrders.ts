export default {
  title: 'Work order',
  kind: 'Type',
  dueAt: 'Due',
  createdAt: 'Created',
  checklist: 'Checklist',
  noChecklist: 'This work order has no checklist.',
  related: 'Related',
  link: { alarm: 'Alarm', ticket: 'Ticket', machine: 'Machine' },
  type: {
    preventive: 'Preventive',
    corrective: 'Corrective',
    predictive: 'Predictive',
  },
  status: {
    planned: 'Planned',
    in_progress: 'In progress',
    done: 'Done',
    cancelled: 'Cancelled',
  },
};
