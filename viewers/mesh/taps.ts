/** A gloved finger slips by this much. */
const MAX_TAP_DISTANCE_PIXELS = 10;

/** Calls `listener` with the `pointerdown` event of each tap, but not for a drag or a pinch. */
export function addTapListener(
  element: HTMLElement,
  listener: (down: PointerEvent) => void,
): void {
  let down: PointerEvent | null = null;
  element.addEventListener('pointerdown', event => {
    down = event.isPrimary && event.button === 0 ? event : null;
  });
  element.addEventListener('pointermove', ({ clientX, clientY }) => {
    const distance = down
      ? Math.hypot(clientX - down.clientX, clientY - down.clientY)
      : 0;
    if (distance > MAX_TAP_DISTANCE_PIXELS) {
      down = null;
    }
  });
  element.addEventListener('pointerup', () => {
    if (down) {
      listener(down);
    }
    down = null;
  });
}
