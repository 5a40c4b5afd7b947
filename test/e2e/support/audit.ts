const CONTROL_SELECTOR = [
  'button',
  'checkbox',
  'link',
  'radio',
  'switch',
  'tab',
]
  .map(role => `[role=${role}]`)
  .concat('input', 'textarea')
  .join(',');

/** Grid cells and calendar days are too many to be 44 points each. */
const DENSE_GRID_SELECTOR = '[data-testid$="-grid"]';

const LIBRARY_ERRORS = [
  // react-native-web
  /BackHandler is not supported on web/,
  // react-native-modal
  /Accessing element\.ref was removed/,
];

export function recordConsoleErrors(page) {
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !LIBRARY_ERRORS.some(pattern => pattern.test(message.text()))
    ) {
      errors.push(message.text());
    }
  });
  return errors;
}

export function findSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements, gridSelector) =>
        elements
          .filter(
            element => !element.closest(`${gridSelector}, [aria-hidden=true]`),
          )
          .filter(
            element => Math.min(element.offsetWidth, element.offsetHeight) < 44,
          )
          .map(
            element =>
              `small target ${element.offsetWidth}×${element.offsetHeight}: ${element.ariaLabel ?? element.textContent}`,
          ),
      DENSE_GRID_SELECTOR,
    );
}

/** Finds text and controls that cross a side of the screen outside a horizontal scroll view. */
export function findOverflowingElements(page) {
  return page
    .locator(`${CONTROL_SELECTOR}, [dir=auto]`)
    .filter({ visible: true })
    .evaluateAll((elements, gridSelector) => {
      function canScrollHorizontally(element) {
        return (
          element !== null &&
          (getComputedStyle(element).overflowX === 'auto' ||
            canScrollHorizontally(element.parentElement))
        );
      }
      return elements
        .filter(
          element => !element.closest(`${gridSelector}, [aria-hidden=true]`),
        )
        .filter(element => {
          const { left, right } = element.getBoundingClientRect();
          return (
            (left < -1 || right > window.innerWidth + 1) &&
            !canScrollHorizontally(element)
          );
        })
        .map(
          element =>
            `horizontal overflow: ${(element.ariaLabel ?? element.textContent).slice(0, 60)}`,
        );
    }, DENSE_GRID_SELECTOR);
}
