import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchImageLibrary, launchCamera } from 'react-native-image-picker';
import { setAppState } from '../support/appState';
import { OPERATOR, renderApp } from '../support/renderApp';

jest.useFakeTimers();

const MACHINE = {
  id: 'press',
  orgId: OPERATOR.orgId,
  customerId: OPERATOR.customerId,
  serial: 'SN-001',
  modelId: 'p200',
  state: 'active',
};

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));

const openForm = () =>
  renderApp({
    path: `new-ticket?machineId=${MACHINE.id}`,
    records: { machines: [MACHINE] },
    answer: ({ id }) => ({ ticketId: id, number: 1 }),
  });

async function fillForm() {
  const app = await openForm();
  const photo = app.disk.pick('ram.jpg', 'image/jpeg', new Uint8Array(64));
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({
    assets: [
      {
        uri: photo.uri,
        fileName: photo.name,
        fileSize: photo.size,
        type: photo.contentType,
      },
    ],
  });
  await userEvent.paste(await screen.findByLabelText('Title'), 'Ram stops');
  await pressButton('Choose from the gallery');
  await screen.findByRole('button', { name: 'Open ram.jpg' });
  return app;
}

const findPaths = (files: Map<string, unknown>, substring: string) =>
  [...files.keys()].filter(path => path.includes(substring));

test('a ticket written offline waits on disk, and is sent once with its photo', async () => {
  const { disk, commands, uploads, setOnline } = await fillForm();
  await setOnline(false);
  await pressButton('Send ticket');

  expect(await screen.findAllByText(/Not sent yet/)).not.toHaveLength(0);
  expect(findPaths(disk.textAt, '/outbox/')).toHaveLength(1);
  expect(commands()).toEqual([]);

  await setOnline(true);
  await waitFor(() => expect(findPaths(disk.textAt, '/outbox/')).toEqual([]));
  expect(uploads()).toHaveLength(1);
  expect(commands()).toMatchObject([
    {
      type: 'ticket.open',
      payload: {
        machineId: MACHINE.id,
        title: 'Ram stops',
        attachmentKeys: uploads(),
      },
    },
  ]);
});

test('on a full disk the form says so, and keeps what was entered', async () => {
  const { disk, commands } = await fillForm();
  disk.isFull = true;
  await pressButton('Send ticket');

  expect(await screen.findByText(/could not save it/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ram stops');
  expect(findPaths(disk.bytesAt, 'unsent/')).toHaveLength(1);
  expect(commands()).toEqual([]);
});

test('a draft is saved as the app goes to the background, before any timer fires', async () => {
  const { disk } = await openForm();
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Ram stops');

  await setAppState('background');

  expect([...disk.textAt.values()].join()).toContain('Ram stops');
});

test('a photo that is removed leaves the disk', async () => {
  const { disk } = await fillForm();
  await pressButton('Remove ram.jpg');

  expect(findPaths(disk.bytesAt, 'unsent/')).toEqual([]);
});

test('a denied camera is explained, with a way to the settings', async () => {
  jest.mocked(launchCamera).mockResolvedValueOnce({ errorCode: 'permission' });
  await openForm();
  await pressButton('Take a photo');

  expect(await screen.findByText(/may not use the camera/)).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
