import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { OPERATOR, renderApp } from '../support/renderApp';

jest.useFakeTimers();

const PUBLICATION = {
  id: 'chain',
  title: 'Chain slack',
  body: 'Warning: Lock the switch.\n# Adjusting\n1. Loosen the nut.\n- Use a spanner.',
  modelIds: ['p200'],
  audience: 'everyone',
  publishedAt: 0,
};

test('a link opens an article at its cited section', async () => {
  await renderApp({
    path: 'articles/chain?heading=Adjusting',
    answer: ({ type }) =>
      ({ 'knowledge.read': PUBLICATION, 'knowledge.revalidate': {} }[type]),
  });
  expect(await screen.findByTestId('cited-section')).toHaveTextContent(
    /Loosen the nut/,
  );
});

test('the editor saves a draft that has only a title', async () => {
  const app = await renderApp({
    path: 'articles/editor',
    user: { ...OPERATOR, role: 'agent', customerId: null },
    answer: ({ type }) =>
      type === 'knowledge.save' ? { articleId: 'new' } : null,
  });
  await userEvent.paste(await screen.findByLabelText('Title'), 'Oil leak');
  await userEvent.press(screen.getByRole('button', { name: 'Save draft' }));
  await waitFor(() =>
    expect(app.commands()).toMatchObject([
      { payload: { title: 'Oil leak', publish: false } },
    ]),
  );
});
