import type { Page } from '@playwright/test';

/** A WebM file, recorded from a canvas. */
export async function recordVideo(page: Page, minDurationMs = 0) {
  const bytes = await page.evaluate(async durationMs => {
    const canvas = document.body.appendChild(document.createElement('canvas'));
    const canvasContext = canvas.getContext('2d')!;
    const recorder = new MediaRecorder(canvas.captureStream(), {
      mimeType: 'video/webm',
    });
    const chunks: Blob[] = [];
    recorder.ondataavailable = ({ data }) => chunks.push(data);
    let endAt = Infinity;
    // The recording starts with the first encoded frame, which a busy machine delays.
    recorder.onstart = () => (endAt = performance.now() + durationMs);
    recorder.start(50);
    for (
      let frame = 0;
      new Blob(chunks).size < 2000 || performance.now() < endAt;
      frame++
    ) {
      canvasContext.fillStyle = `hsl(${frame * 40} 80% 50%)`;
      canvasContext.fillRect(frame % 200, 0, 100, 100);
      await new Promise(requestAnimationFrame);
    }
    await new Promise(resolve => {
      recorder.onstop = resolve;
      recorder.stop();
    });
    return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
  }, minDurationMs);
  return Buffer.from(bytes);
}
