import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createGraph } from '../../support/mapGraphs';
import { OPERATOR, renderApp } from '../support/renderApp';

jest.useFakeTimers();

const MAP = {
  ...createGraph({ 1: [2, 3], 2: [3, 4], 3: [], 4: [] }),
  id: 'noise',
  orgId: 'org',
  modelId: 'p200',
  title: 'Noise',
  titleKey: 'noise',
  version: 1,
};

const createRecords = (freeModules = ['decisionMaps']) => ({
  organizations: [
    {
      id: 'org',
      enabledModules: ['decisionMaps'],
      freeModules,
      plansByModule: {},
    },
  ],
  entitlements: [
    {
      id: 'entitlement',
      orgId: 'org',
      customerId: 'north',
      modelId: MAP.modelId,
      machinesByPlan: { none: 1 },
    },
  ],
  machines: [
    {
      id: 'press',
      orgId: 'org',
      serial: 'SN-001',
      modelId: 'p200',
      customerId: 'north',
      state: 'active',
    },
  ],
  decisionMaps: [MAP],
  mapDrafts: [{ ...MAP, images: [] }],
});

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));

test('Android’s back button undoes the last answer', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({
    path: 'machines/press/maps/noise',
    records: createRecords(),
  });
  await pressButton('Answer 1');
  await pressButton('Answer 2');
  const [, listener] = addListener.mock.calls.at(-1);

  await act(async () => listener());

  expect(screen.getByText('Instruction 2')).toBeOnTheScreen();
});

test('a run that is finished offline is sent on reconnecting', async () => {
  const app = await renderApp({
    path: 'machines/press/maps/noise',
    records: createRecords(),
  });
  await pressButton('Answer 2');
  await app.setOnline(false);
  await pressButton('Finish');
  expect(await screen.findByTestId('unsent-row')).toBeOnTheScreen();

  await app.setOnline(true);

  await waitFor(() =>
    expect(app.commands()).toMatchObject([
      { payload: { version: 1, path: ['1', '3'], choices: [1] } },
    ]),
  );
});

test('a map leaves the cache once the plan no longer covers it', async () => {
  const records = createRecords();
  const app = await renderApp({ path: 'maps', records });
  const readCachedMaps = () =>
    app.disk.texts.read('cache/operator/records/decisionMaps.json');
  await waitFor(async () => expect(await readCachedMaps()).toContain('Noise'));

  records.organizations[0] = createRecords([]).organizations[0];
  await app.setOnline(true);

  await waitFor(async () =>
    expect(await readCachedMaps()).not.toContain('Noise'),
  );
});

test('the overview is laid out with only the globals that Hermes has', async () => {
  await renderApp({
    path: 'map-editor/noise/overview',
    user: { ...OPERATOR, role: 'admin', customerId: null },
    records: createRecords(),
  });

  expect(await screen.findAllByTestId('diagram-node')).toHaveLength(4);
});
