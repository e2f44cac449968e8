const DRAG_DISTANCE = 10;

/** A mouse clicks at the end of a swipe, which a finger on a phone does not. */
export function cancelClicksAfterDrag() {
  let startX = 0;
  window.addEventListener('pointerdown', event => (startX = event.clientX), {
    capture: true,
  });
  window.addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - startX) > DRAG_DISTANCE) {
        event.stopPropagation();
      }
    },
    {capture: true},
  );
}
