import { act, screen } from '@testing-library/react-native';
import { MODULES } from '@models/accounts/Organization';
import { Refusal } from '@models/common/Refusal';
import { routes } from '@navigation/routes';
import { ADMIN, renderApp } from '../support/renderApp';

jest.useFakeTimers();

const ORGANIZATION = {
  id: ADMIN.orgId,
  enabledModules: MODULES,
  freeModules: MODULES,
  plansByModule: {},
};

const fillParameters = path =>
  path.replace(/\/:\w+\?/g, '').replace(/:\w+/g, 'unknown');

/** A browser shows a string outside <Text>, and a phone does not. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : node.children.flatMap(findStringsOutsideText);
}

test.each(Object.entries(routes))(
  '%s opens from its link',
  async (_, route) => {
    await renderApp({
      path: fillParameters(route.path),
      user: ADMIN,
      records: { organizations: [ORGANIZATION] },
      answer() {
        throw new Refusal('unreachable');
      },
    });
    await act(() => jest.advanceTimersByTimeAsync(100));

    const mountedScreen = screen.UNSAFE_getByType(route.screen);
    expect(findStringsOutsideText(mountedScreen)).toEqual([]);
  },
);
