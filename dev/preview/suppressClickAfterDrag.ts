const DRAG_THRESHOLD_PX = 12;

/** A mouse drag ends in a click on the element under it, which a swipe on a phone does not. */
export function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true });
  addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (isPointerClick && distance > DRAG_THRESHOLD_PX) event.stopPropagation();
    },
    { capture: true },
  );
}
