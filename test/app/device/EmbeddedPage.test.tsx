import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { EmbeddedPage } from '@components/device/EmbeddedPage';
import { postedToPage } from '../support/fakeWebView';

function show() {
  const owner = { ref: createRef(), onMessage: jest.fn(), onLost: jest.fn() };
  render(<EmbeddedPage html="<p>Page 9</p>" title="Manual" {...owner} />);
  return { ...owner, page: screen.getByLabelText('Manual') };
}

test('shows the page, and carries text both ways', () => {
  const { page, ref, onMessage } = show();
  fireEvent(page, 'message', { nativeEvent: { data: 'ready' } });
  ref.current.post('open');

  expect(page).toHaveProp('source', { html: '<p>Page 9</p>' });
  expect(onMessage).toHaveBeenCalledWith('ready');
  expect(postedToPage).toHaveBeenCalledWith('open');
});

test.each([
  ['about:blank', true],
  ['https://elsewhere.example/', false],
  ['file:///app/Documents/texts', false],
  ['tel:110', false],
])('may load %s: %s', (url, allowed) => {
  expect(show().page.props.onShouldStartLoadWithRequest({ url })).toBe(allowed);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'reports %s as a lost page',
  event => {
    const { page, onLost } = show();
    fireEvent(page, event);
    expect(onLost).toHaveBeenCalledTimes(1);
  },
);
