import { act, screen, userEvent } from '@testing-library/react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { serializeStored } from '@services/offline/storedFormat';
import { SAVE_RETRY_DELAY } from '@store/persistence';
import { memoryDisk } from '../../support/memoryStorage';
import { OPERATOR, renderApp } from '../support/renderApp';

jest.useFakeTimers();

const { orgId, customerId } = OPERATOR;
const MACHINE = {
  id: 'press',
  orgId,
  customerId,
  serial: 'SN-001',
  state: 'active',
};
const OFFER = {
  id: 'filter',
  number: 'HF-2040',
  name: 'Return filter',
  price: '48.90',
  currency: 'EUR',
  stock: 2,
};
const NEW_TICKET_PATH = `new-ticket?machineId=${MACHINE.id}`;
const SAVE_FAILURE = 'This device cannot save';

const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', { name }));
const waitForSave = () =>
  act(() => jest.advanceTimersByTimeAsync(SAVE_RETRY_DELAY));

const openScreen = (path, disk) =>
  renderApp({
    path,
    disk,
    records: { machines: [MACHINE] },
    answer: ({ type }) => (type === 'part.getOffers' ? [OFFER] : null),
  });

describe('on a full disk', () => {
  const createFullDisk = () => Object.assign(memoryDisk(), { isFull: true });

  test('a form keeps its text and warns until space returns', async () => {
    const { disk } = await openScreen(NEW_TICKET_PATH, createFullDisk());
    await userEvent.paste(await screen.findByLabelText('Title'), 'Ram stops');
    await waitForSave();
    expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ram stops');

    disk.isFull = false;
    await waitForSave();
    expect(screen.queryByText(SAVE_FAILURE)).toBeNull();
  });

  test('a photo is not added, and the form says why', async () => {
    const { disk } = await openScreen(NEW_TICKET_PATH, createFullDisk());
    const { uri } = disk.pick('ram.jpg', 'image/jpeg', new Uint8Array(64));
    jest.mocked(launchImageLibrary).mockResolvedValueOnce({
      assets: [{ uri, fileName: 'ram.jpg', fileSize: 64, type: 'image/jpeg' }],
    });
    await pressButton('Choose from the gallery');

    expect(await screen.findByText(/could not save it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open ram.jpg' })).toBeNull();
  });

  test('the cart does not claim to be kept on the device', async () => {
    const path = `machines/${MACHINE.id}/cart?partId=${OFFER.id}`;
    const { setOnline } = await openScreen(path, createFullDisk());
    await screen.findByText(OFFER.name);
    await setOnline(false);
    await waitForSave();

    expect(screen.getByText('Ordering needs a connection.')).toBeOnTheScreen();
    expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
  });
});

describe('a truncated outbox entry', () => {
  const ENTRY_PATH = `unsent/${OPERATOR.id}/outbox/leak.json`;

  async function showEntry() {
    const disk = memoryDisk();
    disk.textAt.set(ENTRY_PATH, '{"version":1,"data":{"title":"Oil leak at');
    await openScreen(NEW_TICKET_PATH, disk);
    await pressButton('Show');
    return disk;
  }

  test('is shown with what is left of its text', async () => {
    await showEntry();
    expect(screen.getByText(/damaged on this device/)).toBeOnTheScreen();
    expect(screen.getByText('Oil leak at')).toBeOnTheScreen();
  });

  test('can be discarded', async () => {
    const disk = await showEntry();
    await pressButton('Discard');
    expect(screen.queryByText(/cannot be read/)).toBeNull();
    expect(disk.textAt.has(ENTRY_PATH)).toBe(false);
  });
});

test('a cached value that crashes a screen is cleared from the crash screen', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const disk = memoryDisk();
  const path = `cache/${OPERATOR.id}/copies.json`;
  disk.textAt.set(path, serializeStored({ manuals: 7 }));
  await openScreen('', disk);
  await pressButton('Download data again');

  expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
});
