import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

const LESSON = {
  id: 'tour',
  title: 'Tour',
  kind: 'video',
  file: { key: 'video', name: 'tour.mp4', contentType: 'video/mp4', size: 9 },
};

async function openLesson() {
  const answer = jest.fn();
  await renderApp({
    path: 'academy/p200/basics/lessons/tour',
    answer,
    records: {
      courseListings: [
        {
          id: 'basics_p200',
          courseId: 'basics',
          modelId: 'p200',
          lessons: [LESSON],
        },
      ],
    },
  });
  return answer;
}

async function postFromPlayer(data: string) {
  const webView = await screen.findByLabelText('Tour');
  await act(async () =>
    fireEvent(webView, 'message', { nativeEvent: { data } }),
  );
}

test('a video that ends marks its lesson as done', async () => {
  const answer = await openLesson();

  await postFromPlayer('ended');

  expect(answer.mock.lastCall).toMatchObject([
    { type: 'academy.saveProgress', payload: { lessonId: 'tour', done: true } },
  ]);
});

test('a video that fails during playback is reloaded at its position', async () => {
  await openLesson();

  await postFromPlayer('1800');
  await postFromPlayer('error');

  expect(screen.getByLabelText('Tour').props.source.html).toContain('#t=1800');
});

test('a video that fails before playback shows an error', async () => {
  await openLesson();

  await postFromPlayer('error');

  expect(screen.getByText(/The lesson did not load/)).toBeOnTheScreen();
});
