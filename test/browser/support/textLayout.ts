import type { Page } from '@playwright/test';

/** Yoga has no min-content: a phone shrinks a text's box below its longest word, and so must this. */
export async function disableMinContent(page: Page) {
  await page.addStyleTag({ content: ':where(*) { min-width: 0 }' });
}

/** Runs in the page, so it uses nothing from outside its body. */
function findLayoutProblems(): string[] {
  const TOLERANCE = 1;
  /** A number stays whole across its separators. A soft hyphen ends a word. */
  const WORD = /[\p{L}\d]+([.,:\u00a0\u202f]\d+)*/gu;
  const ICON = /^\p{Private_Use}$/u;
  /** A map has labels beyond its edges, and a swipe's background lies under its row. */
  const EXEMPT_SELECTOR = '[data-testid=map] *, [data-testid=swipe-background] *';

  function listRoots(): Element[] {
    const findAll = (selector: string) => [...document.querySelectorAll(selector)];
    const sheet = findAll('[data-testid=sheet], [data-testid=map-sheet]').at(-1);
    if (sheet && !sheet.closest('[aria-hidden=true]')) return [sheet];
    return findAll('[data-testid^=screen-]:not([data-testid$=view]), [role=tablist]').filter(
      (root) => !root.closest('[aria-hidden=true]'),
    );
  }

  function listRects(node: Text, start = 0, end = node.length): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    // The middle half of a line's height, which leaves out its leading.
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ x, y, width, height }) => new DOMRect(x, y + height / 4, width, height / 2));
  }

  /** The boxes that must contain an element's text, up to its scroller. */
  function findContainers(element: Element) {
    const boxes = [new DOMRect(0, -1e6, innerWidth, 2e6)];
    let isInFlow = !(element instanceof SVGElement);
    for (let box: Element | null = element; box; box = box.parentElement) {
      const { overflowX, overflowY, position, display, margin, borderRadius } =
        getComputedStyle(box);
      if (overflowX === 'auto') return { boxes: boxes.slice(1), scroller: box };
      if (overflowY === 'auto') return { boxes, scroller: box };
      const hasBox = display !== 'inline' && display !== 'contents';
      const isSurface = overflowX === 'hidden' || borderRadius !== '0px';
      if (isSurface || (isInFlow && hasBox)) boxes.push(box.getBoundingClientRect());
      // Such a box may leave its parent, but not the card or chip around it.
      if (position === 'absolute' || margin.includes('-')) isInFlow = false;
    }
    return { boxes, scroller: null };
  }

  function measureText(node: Text) {
    const element = node.parentElement!;
    const lineRects = listRects(node, 0, node.data.trimEnd().length);
    const words = [...(lineRects.length > 1 ? node.data.matchAll(WORD) : [])].map(
      ({ 0: word, index }) => ({ word, rects: listRects(node, index, index + word.length) }),
    );
    return {
      content: node.data,
      paragraph: element.closest('text, :not(span)'),
      // A wrapped line ends in a space, which may hang outside its box.
      rects: words.length > 0 ? words.flatMap(({ rects }) => rects) : lineRects,
      brokenWords: words.filter(({ rects }) => new Set(rects.map(({ y }) => y)).size > 1),
      ...findContainers(element),
    };
  }

  function isOutside(rect: DOMRect, box: DOMRect): boolean {
    const { left, right, top, bottom } = rect;
    return (
      Math.max(box.left - left, right - box.right, box.top - top, bottom - box.bottom) > TOLERANCE
    );
  }

  function isOverlapping(a: DOMRect, b: DOMRect): boolean {
    return a.top < b.bottom && b.top < a.bottom && a.left < b.right && b.left < a.right;
  }

  const texts = listRoots()
    .flatMap((root) => [...root.querySelectorAll(`:not(${EXEMPT_SELECTOR})`)])
    .flatMap((element) => [...element.childNodes])
    .filter((node): node is Text => node instanceof Text && node.data.trim() !== '')
    .map(measureText);

  return texts.flatMap(({ content, paragraph, rects, brokenWords, boxes, scroller }, index) => {
    const isOverflowing = rects.some((rect) => boxes.some((box) => isOutside(rect, box)));
    const overlappedTexts = texts.slice(index + 1).filter(
      (other) =>
        other.scroller === scroller &&
        other.paragraph !== paragraph &&
        // A halo is the same text drawn twice, and a tab stacks two icons.
        other.content !== content &&
        !(ICON.test(content) && ICON.test(other.content)) &&
        rects.some((rect) => other.rects.some((otherRect) => isOverlapping(rect, otherRect))),
    );
    return [
      ...brokenWords.map(({ word }) => `"${word}" breaks mid-word in "${content}"`),
      ...(isOverflowing ? [`"${content}" overflows its box`] : []),
      ...overlappedTexts.map((other) => `"${content}" overlaps "${other.content}"`),
    ];
  });
}

/** The texts of the top sheet or screen, SVG included, that break mid-word, overflow or overlap. */
export function listTextLayoutProblems(page: Page) {
  return page.evaluate(findLayoutProblems);
}
