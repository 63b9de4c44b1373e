import { View } from 'react-native';

/** Every stream that `getUserMedia` has opened, oldest first. */
export const openedStreams: ReturnType<typeof createStream>[] = [];
export const deniedKinds = new Set<string>();

function createStream(kind: string, constraints: unknown) {
  const track = { kind, enabled: true, stop: jest.fn() };
  return {
    track,
    constraints,
    getTracks: () => [track],
    toURL: () => kind,
    release: jest.fn(),
  };
}

export const mediaDevices = {
  async getUserMedia(request: { audio?: unknown; video?: unknown }) {
    const [[kind, constraints]] = Object.entries(request);
    if (deniedKinds.has(kind)) {
      throw { name: 'SecurityError', message: 'Permission denied.' };
    }
    openedStreams.push(createStream(kind, constraints));
    return openedStreams.at(-1);
  },
};

export const RTCView = (props: object) => <View testID="rtc-view" {...props} />;
