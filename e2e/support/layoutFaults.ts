/** Runs in the page, so it can use nothing from outside itself. Lists clipped text and targets under 44 pt. */
export function layoutFaults(): string[] {
  const TARGET = 44;
  const ROLES = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'menuitem', 'option', 'slider'];
  const CONTROLS = `a[href], button, input, select, textarea, ${ROLES.map((role) => `[role=${role}]`).join(', ')}`;

  const isShown = (element: Element): boolean =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true], [inert]');
  const nameOf = (element: Element): string =>
    `"${(element.getAttribute('aria-label') ?? element.textContent ?? '').trim().slice(0, 50)}"`;

  function textFault(element: Element, text: Text): string | undefined {
    const range = new Range();
    range.selectNodeContents(text);
    const box = range.getBoundingClientRect();
    // A line's box can stand a little proud of its element, and a space at its end hangs over the edge.
    const slack = parseFloat(getComputedStyle(element).fontSize) * 0.3;
    let across = true;
    let down = true;
    for (let holder: Element | null = element; holder; holder = holder.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(holder);
      if (display === 'inline' || display === 'contents') continue;
      const edge = holder.getBoundingClientRect();
      if (edge.width <= 1 && edge.height <= 1) return undefined; // For screen readers alone.
      if (/auto|scroll/.test(overflowX)) across = false;
      if (down && /auto|scroll/.test(overflowY)) {
        down = false;
        if (edge.height < TARGET && holder.scrollHeight > edge.height + slack) return 'has no room to scroll';
      }
      if (across && (box.left < edge.left - slack || box.right > edge.right + slack)) return 'overflows sideways';
      const confines = overflowY !== 'visible' || holder.matches(CONTROLS);
      if (down && confines && (box.top < edge.top - slack || box.bottom > edge.bottom + slack)) return 'is clipped';
    }
    return undefined;
  }

  const screen = [...document.querySelectorAll('[aria-modal=true]')].findLast(isShown) ?? document.body;
  const faults = new Set<string>();
  for (const element of [...screen.querySelectorAll(':not(svg *, textarea *)')].filter(isShown)) {
    const { display, fontFamily } = getComputedStyle(element);
    const texts = element.matches('textarea') || /ionicons/i.test(fontFamily) ? [] : [...element.childNodes];
    for (const text of texts) {
      const fault = text instanceof Text && text.data.trim() && textFault(element, text);
      if (fault) faults.add(`${nameOf(element)} ${fault}`);
    }
    // A link inside a sentence is as tall as its line, which WCAG allows.
    if (element.matches(CONTROLS) && display !== 'inline') {
      const { width, height } = element.getBoundingClientRect();
      const size = `${Math.round(width)} by ${Math.round(height)} pt`;
      if (Math.round(Math.min(width, height)) < TARGET) faults.add(`${nameOf(element)} is a target of only ${size}`);
    }
  }
  return [...faults];
}
