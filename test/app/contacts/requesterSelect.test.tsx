import { screen, userEvent } from '@testing-library/react-native';
import { ADMIN, OPERATOR, renderApp } from '../support/renderApp';

jest.useFakeTimers();

const { orgId, customerId } = OPERATOR;
const MACHINE = {
  id: 'press',
  orgId,
  customerId,
  serial: 'SN-001',
  modelId: 'p200',
  state: 'active',
};

/** One more than the 200 of a page. */
const NAMES = Array.from(
  { length: 201 },
  (_, index) => `Person ${index + 100}`,
);
const PEOPLE = NAMES.map(name => ({
  id: name,
  orgId,
  customerId,
  active: true,
  name,
  displayName: name,
  nameKey: name.toLowerCase(),
}));

test.each(['profiles', 'contacts'])(
  "the requester can be on the second page of the customer's %s",
  async collectionName => {
    await renderApp({
      path: `new-ticket?machineId=${MACHINE.id}`,
      user: ADMIN,
      records: { machines: [MACHINE], [collectionName]: PEOPLE },
    });

    await userEvent.press(
      await screen.findByRole('button', { name: /^Reported by/ }),
    );
    await userEvent.paste(screen.getByRole('searchbox'), 'Person 300');

    expect(
      await screen.findByRole('radio', { name: /Person 300/ }),
    ).toBeOnTheScreen();
  },
);
