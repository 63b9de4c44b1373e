import type { Page } from '@playwright/test';
import type { Point } from '@models/remote/Annotation';
import {
  captionSpeech,
  getLanguageCoverage,
  translateMessage,
} from '@models/remote/RemoteOperations';
import type { Actor } from '../../../dev/sample/actors';
import { stack } from '../../support/stack';
import { button, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect } from '../support/test';
import { dialog } from '../thread/support';

export const DESKTOP = {
  viewport: { width: 1280, height: 720 },
  isMobile: false,
  hasTouch: false,
};

/** Longer than the transport's own timeouts and retries. */
export const CONNECT_TIMEOUT = { timeout: 60_000 };

/** Grants `permissions`, exposes the page's connections as `window.connections`, and signs in. */
export async function openCallDevice(
  page: Page,
  user: Actor,
  path: string,
  permissions = ['microphone'],
) {
  await page
    .context()
    .grantPermissions(permissions, { origin: stack().appUrl });
  await page.addInitScript(() => {
    window.connections = [];
    window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
      construct(Original, [configuration]) {
        window.connections.push(new Original(configuration));
        return window.connections.at(-1);
      },
    });
  });
  await signIn(page, user, path);
}

export const getCallPath = ({ ticketId, sessionId }) =>
  `/tickets/${ticketId}/calls/${sessionId}`;

export async function placeCall(page: Page) {
  await button(page, t('remote:start.open')).click();
  await button(dialog(page), t('remote:start.confirm')).click();
}

export const expectCallStatus = (page: Page, status: string) =>
  expect(page.getByTestId('call-status')).toContainText(
    t(`remote:status.${status}`),
    CONNECT_TIMEOUT,
  );

export const listStats = (page: Page) =>
  page.evaluate(async () => [
    ...(await window.connections.at(-1).getStats()).values(),
  ]);

/** Waits until the page's video element has received further frames. */
export async function expectFramesToArrive(page: Page) {
  const countFrames = () =>
    page
      .locator('video')
      .evaluate(video => video.getVideoPlaybackQuality().totalVideoFrames);
  const initialCount = await countFrames();
  await expect
    .poll(countFrames, CONNECT_TIMEOUT)
    .toBeGreaterThan(initialCount + 3);
}

/** Where the video's pixels are on the page, from the video's own size and not from the app's layout. */
const getPictureBox = (page: Page) =>
  page.locator('video').evaluate(video => {
    const box = video.getBoundingClientRect();
    const scale = Math.min(
      box.width / video.videoWidth,
      box.height / video.videoHeight,
    );
    const [width, height] = [
      video.videoWidth * scale,
      video.videoHeight * scale,
    ];
    return {
      x: box.x + (box.width - width) / 2,
      y: box.y + (box.height - height) / 2,
      width,
      height,
    };
  });

/** `from` and `to` are fractions of the picture. */
export async function dragOnPicture(page: Page, from: Point, to: Point) {
  const { x, y, width, height } = await getPictureBox(page);
  await page.mouse.move(x + from.x * width, y + from.y * height);
  await page.mouse.down();
  await page.mouse.move(x + to.x * width, y + to.y * height, { steps: 3 });
  await page.mouse.up();
}

export const expectShapeCount = (page: Page, count: number) =>
  expect(page.getByTestId('drawing-layer')).toHaveAccessibleName(
    t('remote:drawing.picture', { count }),
  );

/** The distance between `expected` and the centre of the first drawn shape, as a fraction of the picture. */
export async function measureShapeOffset(page: Page, expected: Point) {
  const picture = await getPictureBox(page);
  const shape = await page
    .getByTestId('drawing-layer')
    .locator('path')
    .first()
    .boundingBox();
  return Math.hypot(
    (shape.x + shape.width / 2 - picture.x) / picture.width - expected.x,
    (shape.y + shape.height / 2 - picture.y) / picture.height - expected.y,
  );
}

export async function selectLanguage(page: Page, query: string) {
  await button(page, t('remote:language.change')).click();
  await dialog(page).getByRole('searchbox').fill(query);
  await dialog(page).getByRole('radio').first().click();
}

/** The shared stack has no language servers, so `user` answers these requests in this process. */
export const routeLanguageRequests = (page: Page, user: Actor) =>
  page.route('**/request', async route => {
    const { type, payload } = route.request().postDataJSON().data;
    const operation = [
      getLanguageCoverage,
      captionSpeech,
      translateMessage,
    ].find(candidate => candidate.type === type);
    if (!operation) {
      return route.fallback();
    }
    const result = await user.run(operation, payload).catch(() => null);
    return result
      ? route.fulfill({ json: { result: { result, serverTime: Date.now() } } })
      : route.abort();
  });
