import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { HOUR } from '@models/common/Time';
import { OPERATOR, renderApp } from '../support/renderApp';

jest.useFakeTimers();

// Registered when the app's modules load, which is before any test.
const [[handleBackgroundEvent]] = jest.mocked(notifee.onBackgroundEvent).mock
  .calls;

const flushTimers = () => act(() => jest.advanceTimersByTimeAsync(100));

const createAlert = (id, at) => ({
  id,
  at,
  orgId: 'org',
  userId: OPERATOR.id,
  customerId: OPERATOR.customerId,
  audience: 'everyone',
  machineId: 'press',
  refId: 'ticket',
  kind: 'message.sent',
  actor: { type: 'user', id: 'agent' },
  changes: {},
  facts: { number: 7, side: 'staff' },
  read: false,
  urgent: false,
});

test('only an alert raised after the start shows a notification', async () => {
  const alerts = [
    createAlert('old', Date.now() - HOUR),
    createAlert('new', Date.now() + HOUR),
  ];
  await renderApp({ records: { alerts } });
  await flushTimers();

  expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([
    [
      {
        id: 'new',
        title: 'Ticket #7',
        body: 'Reply from the service team',
        data: { path: '/tickets/ticket' },
      },
    ],
  ]);
});

test('a press that starts the app opens its path', async () => {
  await handleBackgroundEvent({
    type: EventType.PRESS,
    detail: { notification: { data: { path: '/alerts' } } },
  });
  await renderApp();
  await flushTimers();

  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
});

test('"Call now" shows the number when the device has no dialer', async () => {
  const end = Date.now() + HOUR;
  const shift = { agentId: 'agent', agentName: 'Duty', phone: '+493023125000' };
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity'));
  await renderApp({
    records: { organizations: [{ id: 'org', enabledModules: ['onCall'] }] },
    answer: () => ({ shifts: [{ ...shift, start: 0, end }], validUntil: end }),
  });
  await flushTimers();
  fireEvent.press(screen.getByRole('button', { name: 'Call now: Duty' }));
  await flushTimers();

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+493023125000');
  expect(screen.getByText(/did not start.*\+49 30 23125000/)).toBeOnTheScreen();
});
