import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { OPERATOR, renderApp } from '../support/renderApp';

jest.useFakeTimers({ now: new Date(2026, 2, 20, 12) });

const AGENT = { ...OPERATOR, role: 'agent', customerId: null } as const;

/** As stored before the planner existed: no optional fields, and `dueAt` at any time of day. */
const STORED_WORK_ORDER = {
  id: 'stored',
  orgId: 'org',
  customerId: 'north',
  machineId: 'press',
  number: 7,
  type: 'predictive',
  status: 'planned',
  title: 'Oil too hot',
  planId: null,
  alarmId: 'alarm',
  ticketId: null,
  dueAt: Date.parse('2026-03-31T23:41:07Z'),
  assigneeId: null,
  checklist: ['Clean the cooler'],
  checklistDone: [false],
  uncheckedReason: '',
  minutes: 0,
  partsUsed: [],
  files: [],
  signedBy: null,
  completedAt: null,
  createdAt: 0,
};

const renderAsAgent = (path: string, workOrders = [STORED_WORK_ORDER]) =>
  renderApp({ path, user: AGENT, records: { workOrders } });

test("the calendar marks a stored work order's due date", async () => {
  await renderAsAgent('planner');
  expect(
    await screen.findByLabelText('Mar 31, 2026, work is due'),
  ).toBeOnTheScreen();
});

test('the calendar marks a date after a day that fills the first page', async () => {
  const dueAt = Date.parse('2026-03-23T12:00:00Z');
  const fleet = Array.from({ length: 40 }, (_, index) => ({
    ...STORED_WORK_ORDER,
    id: `fleet-${index}`,
    dueAt,
  }));
  await renderAsAgent('planner', [...fleet, STORED_WORK_ORDER]);
  expect(
    await screen.findByLabelText('Mar 31, 2026, work is due'),
  ).toBeOnTheScreen();
});

test('a tick made offline shows at once and is sent on reconnecting', async () => {
  const app = await renderAsAgent('work-orders/stored/checklist');
  const checkbox = await screen.findByRole('checkbox');
  await app.setOnline(false);
  await userEvent.press(checkbox);
  expect(
    await screen.findByRole('checkbox', { checked: true }),
  ).toBeOnTheScreen();

  await app.setOnline(true);
  await waitFor(() =>
    expect(app.commands()).toMatchObject([
      { payload: { change: { kind: 'setChecked', index: 0, checked: true } } },
    ]),
  );
});
