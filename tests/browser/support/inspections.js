// Each of these runs in the page, and gives a line for every fault that it finds.

export async function axeFaults() {
  const options = { resultTypes: ['violations'], elementRef: true };
  const { violations } = await window.axe.run(document, options);
  const describe = ({ ariaLabel, innerText = '' }) =>
    `named "${ariaLabel}", showing "${innerText.replace(/\s+/g, ' ')}"`;
  // axe reads only the words in view, so in a row that the list's edge cuts it can skip one.
  const isCut = (element, frame = element.parentElement) =>
    getComputedStyle(frame).overflowY === 'auto'
      ? element.getBoundingClientRect().bottom > frame.getBoundingClientRect().bottom
      : frame !== document.body && isCut(element, frame.parentElement);
  const isSure = (id, element) => id !== 'label-content-name-mismatch' || !isCut(element);
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes
        .filter(({ element }) => isSure(id, element))
        .map(({ element }) => `${id}: ${describe(element)}`),
    );
}

export function controlFaults() {
  const SMALLEST = 44;
  const CONTROL =
    'a[href], button, input, select, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const faults = [];
  for (const element of document.body.querySelectorAll('*')) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true], [inert]')) continue;
    const { width, height, right } = element.getBoundingClientRect();
    const style = getComputedStyle(element);
    const name = element.getAttribute('aria-label') ?? element.textContent.trim();
    if (element.matches(CONTROL)) {
      const isInText = element.matches('a') && style.display === 'inline';
      if (!name) faults.push(`no name: ${element.outerHTML.slice(0, 120)}`);
      // A row of radios may scroll sideways.
      if (right > innerWidth + 1 && !element.matches('[role=radio]')) {
        faults.push(`"${name}" is off the screen`);
      }
      if (!isInText && Math.round(Math.min(width, height)) < SMALLEST) {
        faults.push(`"${name}" is ${Math.round(width)} × ${Math.round(height)}`);
      }
    } else if (style.cursor === 'pointer' && !element.closest(CONTROL)) {
      faults.push(`no role: "${name}"`);
    }
  }
  return faults;
}

/** Text that leaves the screen, is cut off at a side or lies on other text, and lists left no room. */
export function layoutFaults() {
  const LEAST_LIST_HEIGHT = 120;
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const faults = new Set();
  const lines = [];

  function place(node, box) {
    // A font's box is taller than its letters, and than a tight line.
    const inset = box.height / 4;
    const line = {
      node,
      left: box.left,
      right: box.right,
      top: box.top + inset,
      bottom: box.bottom - inset,
    };
    for (
      let frame = node.parentElement;
      frame !== document.documentElement;
      frame = frame.parentElement
    ) {
      const { overflowX, overflowY, textOverflow, display } = getComputedStyle(frame);
      if (['inline', 'contents'].includes(display)) continue;
      const edges = frame.getBoundingClientRect();
      if (overflowX === 'auto' || textOverflow === 'ellipsis') line.mayRunOn = true;
      if (line.mayRunOn && overflowX !== 'visible') {
        line.left = Math.max(line.left, edges.left);
        line.right = Math.min(line.right, edges.right);
      }
      if (!line.scroller && ['hidden', 'clip'].includes(overflowY) && line.top > edges.bottom)
        return;
      if (!line.mayRunOn && (line.left < edges.left - 1 || line.right > edges.right + 1)) {
        const isClipping = overflowX !== 'visible' || frame.matches('[role]');
        if (isClipping) faults.add(`"${node.data}" overflows sideways`);
      }
      if (overflowY === 'auto' && !line.scroller) {
        line.scroller = frame;
        if (frame.scrollHeight > edges.height + 1 && edges.height < LEAST_LIST_HEIGHT) {
          faults.add(`the list has only ${Math.round(edges.height)} px`);
        }
      }
      if (frame === top) break;
    }
    lines.push(line);
  }

  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const { parentElement } = node;
    if (!parentElement.checkVisibility() || parentElement.closest('[aria-hidden=true]')) continue;
    const range = document.createRange();
    for (const { index, 0: word } of node.data.matchAll(/\S+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      for (const box of range.getClientRects()) place(node, box);
    }
  }

  // A toast floats over the list on purpose, so only text that scrolls together is compared.
  const isToast = ({ node }) =>
    getComputedStyle(node.parentElement.closest('[role=status]') ?? top).position === 'absolute';
  const fixed = lines.filter((line) => !isToast(line));
  for (const [index, a] of fixed.entries()) {
    for (const b of fixed.slice(index + 1)) {
      const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
      if (a.scroller === b.scroller && a.node !== b.node && across > 1 && down > 1) {
        faults.add(`"${a.node.data}" overlaps "${b.node.data}"`);
      }
    }
    if (!a.scroller && a.bottom > innerHeight) faults.add(`"${a.node.data}" is below the screen`);
  }
  return [...faults];
}

/** Controls and headings outside a centred column of readable width. */
export function columnFaults() {
  const WIDEST = 720;
  return [...document.querySelectorAll('[role=button], [role=tab], [role=heading], input')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return width && Math.max(innerWidth / 2 - left, right - innerWidth / 2) > WIDEST / 2;
    })
    .map((element) => `"${element.getAttribute('aria-label') ?? element.textContent}" is outside`);
}
