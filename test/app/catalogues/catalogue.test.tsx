import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { postedToPage } from '../support/fakeWebView';
import { OPERATOR, renderApp } from '../support/renderApp';

jest.useFakeTimers();
jest.mock('@services/catalogues/meshPage', () => ({
  loadMeshPage: async () => '<html>',
}));

const { orgId, customerId } = OPERATOR;
const FILE = { key: 'mesh', name: 'catalogue.mesh', size: 1_500_000 };
const PART = { id: 'seal', number: 'SK-0310', name: 'Seal kit' };
const RECORDS = {
  organizations: [
    {
      id: orgId,
      enabledModules: ['parts'],
      freeModules: ['parts'],
      plansByModule: {},
    },
  ],
  machines: [
    {
      id: 'press',
      orgId,
      customerId,
      modelId: 'model',
      serial: 'SN-001',
      state: 'active',
    },
  ],
  catalogues: [
    {
      id: 'model',
      orgId,
      modelId: 'model',
      view: { kind: 'mesh', file: FILE },
      items: [
        { id: 'ram', kind: 'assembly', cadName: 'Ram', part: null },
        { id: 'seal', kind: 'part', cadName: null, part: PART },
      ],
      nodes: [
        { id: '1', parentId: null, itemId: 'ram', quantity: 1 },
        { id: '2', parentId: '1', itemId: 'seal', quantity: 2 },
      ],
    },
  ],
};

const findWebView = () => screen.findByLabelText('3D view');
const listCommands = () =>
  postedToPage.mock.calls.map(([text]) => JSON.parse(text));

async function sendReport(report) {
  const webView = await findWebView();
  const nativeEvent = { data: JSON.stringify(report) };
  await act(async () => fireEvent(webView, 'message', { nativeEvent }));
}

async function openCatalogue() {
  postedToPage.mockClear();
  const app = await renderApp({
    path: 'machines/press/catalogue',
    records: RECORDS,
  });
  app.disk.files.readBase64 = async (_uri, start, end) => `${start}-${end}`;
  app.disk.files.download = async (_url, path) => {
    app.disk.bytesAt.set(path, new Uint8Array());
  };
  return app;
}

test('a downloaded mesh goes to the WebView in parts', async () => {
  await openCatalogue();

  await sendReport({ type: 'ready' });

  expect(listCommands()).toEqual([
    { type: 'allocate', size: FILE.size },
    { type: 'write', offset: 0, base64: '0-1000000' },
    { type: 'write', offset: 1_000_000, base64: '1000000-1500000' },
    { type: 'open', explodeLabel: 'Explode' },
  ]);
});

test('a tap in the WebView selects the nested part in the tree and the view', async () => {
  await openCatalogue();
  await sendReport({ type: 'drawn' });

  await sendReport({ type: 'tapped', nodePath: ['2', '1'] });

  expect(
    screen.getByRole('button', { name: 'See price and order' }),
  ).toBeOnTheScreen();
  expect(listCommands().at(-1).marks).toMatchObject({
    selectedNodeId: '2',
    hotspots: [{ nodeId: '2', text: '1.1', label: '1.1 Seal kit' }],
  });
});

test("the list works after the WebView's process has ended", async () => {
  await openCatalogue();

  fireEvent(await findWebView(), 'renderProcessGone');
  await userEvent.press(screen.getByText('Ram'));

  expect(screen.getByText(/could not draw the 3D view/)).toBeOnTheScreen();
  expect(screen.getByText('Seal kit')).toBeOnTheScreen();
});

test('offline, a mesh that was never downloaded is reported', async () => {
  const { setOnline } = await openCatalogue();
  await findWebView();
  await setOnline(false);

  await sendReport({ type: 'ready' });

  expect(screen.getByText(/could not be downloaded/)).toBeOnTheScreen();
});
