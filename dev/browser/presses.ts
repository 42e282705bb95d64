const MAX_PRESS_TRAVEL = 12;

/** On a phone, a gesture cancels the press under it. A browser clicks after any mouse drag. */
export function cancelClicksAfterDrags() {
  let startX = 0;

  function handleClick(event: MouseEvent) {
    // A click from the keyboard has the `detail` 0 and no position.
    const isDrag = event.detail > 0 && Math.abs(event.clientX - startX) > MAX_PRESS_TRAVEL;
    if (isDrag) event.stopPropagation();
  }
  document.addEventListener('pointerdown', ({ clientX }) => (startX = clientX), { capture: true });
  document.addEventListener('click', handleClick, { capture: true });
}
