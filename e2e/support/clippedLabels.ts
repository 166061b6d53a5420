/**
 * Runs in the page. Describes each visible label that is truncated, leaves its control or the
 * screen, or breaks inside a word. `pattern` is the source of a RegExp that selects the labels.
 */
export function listClippedLabels(pattern: string): string[] {
  const TOLERANCE_PX = 1.5;
  const CONTROL_SELECTOR = '[role=button], [role=tab], [role=radio], [role=link]';

  function getLineBoxes(node: Node, start: number, end: number): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function isTruncated(element: HTMLElement): boolean {
    const { overflowX, fontSize } = getComputedStyle(element);
    // Glyphs can exceed their line by a few pixels, so only a hidden line counts.
    const hasHiddenLine = element.scrollHeight > element.clientHeight + parseFloat(fontSize);
    return overflowX !== 'visible' && (hasHiddenLine || element.scrollWidth > element.clientWidth);
  }

  /** Returns the boxes that must contain the text, up to the first one that scrolls sideways. */
  function listContainers(element: HTMLElement): DOMRect[] {
    const boxes: DOMRect[] = [];
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const { x, width } = parent.getBoundingClientRect();
      if (overflowY === 'auto') {
        return [...boxes, new DOMRect(x, -1e6, width, 2e6)];
      }
      if (overflowX === 'auto') {
        return boxes;
      }
      if (overflowX === 'hidden' || parent.matches(CONTROL_SELECTOR)) {
        boxes.push(parent.getBoundingClientRect());
      }
    }
    return boxes;
  }

  function isOutside(line: DOMRect, container: DOMRect): boolean {
    // A line's box includes the font's ascent and descent, which few glyphs reach.
    const inset = line.height / 4;
    return (
      line.left < container.left - TOLERANCE_PX ||
      line.right > container.right + TOLERANCE_PX ||
      line.top + inset < container.top ||
      line.bottom - inset > container.bottom
    );
  }

  function hasBrokenWord(node: Node, text: string): boolean {
    return [...text.matchAll(/[\p{L}\p{M}]+/gu)].some(({ 0: word, index }) => {
      const tops = getLineBoxes(node, index, index + word.length).map(({ top }) => Math.round(top));
      return new Set(tops).size > 1;
    });
  }

  function findFault(node: Node, element: HTMLElement, text: string): string | null {
    if (isTruncated(element)) {
      return 'truncated';
    }
    const lines = getLineBoxes(node, 0, text.trimEnd().length);
    if (listContainers(element).some((box) => lines.some((line) => isOutside(line, box)))) {
      return 'overflows';
    }
    return hasBrokenWord(node, text) ? 'breaks inside a word' : null;
  }

  function isPlaceholderTruncated(input: HTMLInputElement): boolean {
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = document.createElement('canvas').getContext('2d')!;
    context.font = `${fontSize} ${fontFamily}`;
    const width = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return context.measureText(input.placeholder).width > width + TOLERANCE_PX;
  }

  function isShown(element: HTMLElement): boolean {
    return element.checkVisibility() && !element.closest('[aria-hidden=true]');
  }

  const labelPattern = new RegExp(pattern, 'u');
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const faults = new Set<string>();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!;
    const text = node.textContent ?? '';
    const fault =
      isShown(element) && labelPattern.test(text) ? findFault(node, element, text) : null;
    if (fault) {
      faults.add(`"${text}" ${fault}`);
    }
  }
  for (const input of root.querySelectorAll('input')) {
    const showsPlaceholder = isShown(input) && input.value === '';
    if (showsPlaceholder && labelPattern.test(input.placeholder) && isPlaceholderTruncated(input)) {
      faults.add(`"${input.placeholder}" truncated`);
    }
  }
  return [...faults];
}
