import { screen } from '@testing-library/react-native';
import { PagedList, Text } from '@ui';
import { ListCell } from '../../../src/ui/states/ListCell';
import { renderUi } from '../support/renderUi';

// FlashList settles on a later frame, which would outlive the test.
jest.useFakeTimers();

const createList = (items: string[]) => (
  <PagedList
    list={{ phase: 'ready', items }}
    keyOf={serial => serial}
    renderItem={serial => <Text>{serial}</Text>}
    empty={null}
  />
);

test('a late layout event of a removed row does not throw', () => {
  renderUi(createList(['SN-001', 'SN-002']));
  const lastCell = screen.UNSAFE_getAllByType(ListCell).at(-1);
  const { onLayout } = lastCell.children[0].props;

  screen.rerender(createList(['SN-001']));

  const layout = { x: 0, y: 0, width: 390, height: 80 };
  expect(() => onLayout({ nativeEvent: { layout } })).not.toThrow();
});
