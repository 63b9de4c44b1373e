import { act, fireEvent, screen } from '@testing-library/react-native';
import { deniedKinds, openedStreams } from '../support/fakeWebRtc';
import { renderApp } from '../support/renderApp';

const SESSION = {
  id: 'call',
  orgId: 'org',
  customerId: 'north',
  machineId: 'press',
  ticketId: 'ticket',
  status: 'active',
  callerId: 'agent',
  userIds: ['agent', 'operator'],
  participants: { staff: 'agent', customer: 'operator' },
  languages: { staff: 'en', customer: 'en' },
  recording: null,
};

export const sendCaptionRequest = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  sendCaptionRequest.mockReturnValue({ failure: null });
  openedStreams.length = 0;
  deniedKinds.clear();
});

export const advanceTime = (ms = 10) =>
  act(() => jest.advanceTimersByTimeAsync(ms));

export async function renderWithSession(path: string, fields = {}) {
  const app = await renderApp({
    path,
    records: {
      organizations: [{ id: 'org', enabledModules: ['remoteSupport'] }],
      arSessions: [
        {
          ...SESSION,
          startedAt: Date.now(),
          answeredAt: Date.now(),
          ...fields,
        },
      ],
    },
    answer({ type, payload }) {
      if (type === 'remote.getLanguageCoverage') {
        return { speech: ['en'], translation: null };
      }
      return type === 'remote.captionSpeech'
        ? sendCaptionRequest(payload)
        : null;
    },
  });
  await advanceTime();
  await advanceTime();
  return app;
}

export const renderCall = () => renderWithSession('tickets/ticket/calls/call');

export async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export const listOpenKinds = () =>
  openedStreams
    .filter(({ release }) => release.mock.calls.length === 0)
    .map(({ track }) => track.kind);
