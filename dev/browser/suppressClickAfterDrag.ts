const MAX_CLICK_DISTANCE_PX = 16;

/**
 * On a phone, a swipe cancels the press that it starts on. With a mouse, gesture-handler captures
 * the pointer, so the browser would still click that control.
 */
export function suppressClickAfterDrag(): void {
  let pressPoint = { x: 0, y: 0 };
  window.addEventListener('pointerdown', ({ x, y }) => (pressPoint = { x, y }), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      // A click from the keyboard has a `detail` of 0 and no position.
      const distance = Math.hypot(event.x - pressPoint.x, event.y - pressPoint.y);
      if (event.detail > 0 && distance > MAX_CLICK_DISTANCE_PX) event.stopPropagation();
    },
    { capture: true },
  );
}
