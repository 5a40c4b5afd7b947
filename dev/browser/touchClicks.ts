const MODAL_SELECTOR = '[aria-modal]';

/**
 * A browser ends a touch with a click on whatever is then under the finger, and a phone
 * does not. After a long press, that click would close the modal that the press opened.
 */
export function preventClickOnNewModal(event: TouchEvent): void {
  const { clientX, clientY } = event.changedTouches[0];
  const modal = document
    .elementFromPoint(clientX, clientY)
    ?.closest(MODAL_SELECTOR);
  if (event.cancelable && modal && !modal.contains(event.target as Node)) {
    event.preventDefault();
  }
}
