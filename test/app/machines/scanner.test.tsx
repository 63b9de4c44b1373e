import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Vibration } from 'react-native';
import { createTranslator } from '@i18n/translator';
import { matching } from '@models/common/QueryMatch';
import { ServerClock } from '@services/server/serverClock';
import { createApp } from '../../../App';
import { memoryDisk } from '../../support/memoryStorage';
import { phoneCamera } from '../support/fakeCamera';

jest.useFakeTimers();

const AGENT = {
  id: 'agent',
  orgId: 'org',
  role: 'agent',
  customerId: null,
  active: true,
  language: 'en',
};
const machine = (id, fields = {}) => ({
  id,
  orgId: 'org',
  serial: 'SN-001',
  site: `Site of ${id}`,
  lat: null,
  lng: null,
  state: 'active',
  ...fields,
});
const stop = () => undefined;
const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const press = name => fireEvent.press(screen.getByRole('button', { name }));
const see = code => act(() => phoneCamera.see(code));

/** Opens the scanner from a Home that has cached `known`. The server then answers only when told. */
async function openScanner(known = []) {
  const unanswered = [];
  const answer = machines =>
    act(() =>
      unanswered.splice(0).forEach(({ query, observer }) =>
        machines
          ? observer.next({
              records: matching(query, machines),
              confirmed: true,
            })
          : observer.fail('failed'),
      ),
    );
  const soon = report => {
    setTimeout(report);
    return stop;
  };
  const { texts, files } = memoryDisk();
  const services = {
    texts,
    files,
    api: { call: () => new Promise(stop), onCommandApplied: () => stop },
    clock: new ServerClock(texts),
    identity: { subscribe: tell => soon(() => tell(AGENT.id)) },
    connectivity: { subscribe: () => stop },
    onForeground: () => stop,
    onBackground: () => stop,
    database: {
      count: async () => 0,
      listenToRecord: (collection, _id, observer) =>
        soon(() =>
          observer.next({
            records: collection === 'users' ? [AGENT] : [],
            confirmed: true,
          }),
        ),
      listenToList(query, _window, observer) {
        if (query.collection === 'machines') {
          unanswered.push({ query, observer });
        }
        return stop;
      },
    },
  };
  const App = createApp(services, createTranslator('en'));
  render(<App />);
  await screen.findByText('Scan a machine');
  answer(known);
  press('Scan a machine');
  await pass(0);
  return answer;
}

beforeEach(() => jest.clearAllMocks());

test('buzzes once for each code on a plate, and opens the one that is a serial', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  const answer = await openScanner();
  fireEvent(screen.getByTestId('phone-camera'), 'started');
  press('Turn the torch on');
  expect(screen.getByTestId('phone-camera').props.torchMode).toBe('on');

  ['PART-9', 'sn-001', 'PART-9'].forEach(see);
  answer([machine('real')]);
  expect(screen.getByText('No machine found for PART-9')).toBeTruthy();
  expect(screen.queryByText('Register machine')).toBeNull();

  ['PART-9', 'sn-001'].forEach(see);
  answer([machine('real')]);
  expect(screen.getByText('Site of real')).toBeTruthy();
  expect(vibrate).toHaveBeenCalledTimes(2);
});

test('a cached claim that has been rejected since does not hide the real machine', async () => {
  const answer = await openScanner([machine('claim', { state: 'claimed' })]);
  see('SN-001');
  answer([machine('claim', { state: 'rejected' }), machine('real')]);

  expect(screen.getByText('Site of real')).toBeTruthy();
});

test('a cached machine opens when the server stays silent', async () => {
  await openScanner([machine('cached')]);
  see('SN-001');
  expect(screen.getByText('Looking up SN-001…')).toBeTruthy();

  await pass(2000);
  expect(screen.getByText('Site of cached')).toBeTruthy();
});

test('a failed look-up is not called unknown', async () => {
  const answer = await openScanner();
  see('SN-001');
  answer(null);

  expect(screen.getByText('SN-001 could not be looked up.')).toBeTruthy();
});

test('with the camera denied, it offers the settings and typing', async () => {
  phoneCamera.permission = 'denied';
  await openScanner();
  press('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('Serial number')).toBeTruthy();
});
