import { renderHook } from '@testing-library/react-native';
import { useServices } from '@context/ServicesContext';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { useReadMark } from '@viewmodels/thread/AttentionViewModel';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('@context/ServicesContext', () => ({ useServices: jest.fn() }));
jest.mock('@viewmodels/common/LiveViewModel', () => ({ useRecord: jest.fn() }));
jest.mock('@viewmodels/common/SessionViewModel', () => ({
  useMember: () => ({ id: 'agent', orgId: 'org' }),
}));

const setStoredMark = record =>
  jest.mocked(useRecord).mockReturnValue({ record, phase: 'ready' });

/** Shows the activity of time 100, and returns once its mark is stored. */
function renderReadMark() {
  const writtenTimes: number[] = [];
  const writeOwn = async ([{ fields }]) =>
    writtenTimes.push(fields.readThrough);
  jest.mocked(useServices).mockReturnValue({ database: { writeOwn } });
  setStoredMark(null);
  const { rerender } = renderHook(
    readThrough => useReadMark('ticket', readThrough),
    { initialProps: 100 },
  );
  setStoredMark({ readThrough: 100 });
  rerender(100);
  return { rerender, writtenTimes };
}

test('later activity writes the read mark again', () => {
  const { rerender, writtenTimes } = renderReadMark();

  rerender(200);

  expect(writtenTimes).toEqual([100, 200]);
});

test('a read mark that is rolled back is not written again', () => {
  const { rerender, writtenTimes } = renderReadMark();

  setStoredMark(null);
  rerender(100);

  expect(writtenTimes).toEqual([100]);
});
