/** Runs in the page. Returns the visible controls that lack a name or a 44-point target, and overflowing text. */
export function auditLayout() {
  const MIN_TOUCH_SIZE = 44;
  const CONTROLS =
    'button, input, textarea, [role=radio], [role=switch], [role=tab], [role=menuitem]';
  const isVisible = element =>
    element.checkVisibility({opacityProperty: true}) &&
    !element.closest('[aria-hidden=true]');
  const listVisible = selector =>
    [...document.querySelectorAll(selector)].filter(isVisible);
  const problems = [];
  for (const control of listVisible(CONTROLS)) {
    const name = control.getAttribute('aria-label') ?? control.textContent;
    if (name.trim() === '') {
      problems.push(`unnamed ${control.tagName}`);
    }
    if (Math.min(control.offsetWidth, control.offsetHeight) < MIN_TOUCH_SIZE) {
      problems.push(
        `small target "${name}": ${control.offsetWidth} × ${control.offsetHeight}`,
      );
    }
  }
  for (const text of listVisible('[dir=auto]:not(input, textarea)')) {
    if (text.scrollWidth > text.clientWidth + 1 && text.clientWidth > 0) {
      problems.push(`clipped text "${text.textContent}"`);
    }
  }
  return problems;
}
