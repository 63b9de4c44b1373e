/**
 * Lists undersized touch targets and text that is clipped, overflowing,
 * overlapping or split inside a word. Playwright serialises this function into
 * the page, so it cannot reference anything outside its body.
 */
export function findLayoutFaults(): string[] {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1.5;
  const TARGET_SELECTOR = [
    'button, a[href], input, select, textarea',
    ...'button link checkbox radio switch tab menuitem option slider'
      .split(' ')
      .map(role => `[role=${role}]`),
  ].join();

  const root =
    [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const isVisible = (element: Element) =>
    element.checkVisibility({
      visibilityProperty: true,
      opacityProperty: true,
    });
  const quoteText = (text: string | null) =>
    JSON.stringify((text ?? '').trim().slice(0, 40));
  const isScrollable = (overflow: string) => /auto|scroll/.test(overflow);

  function listAncestors(node: Node): Element[] {
    const parent = node.parentElement;
    return parent ? [parent, ...listAncestors(parent)] : [];
  }

  function getLineRects(node: Text, start: number, end: number): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(rect => rect.width > 0);
  }

  function findSmallTargets(): string[] {
    return (
      [...root.querySelectorAll(TARGET_SELECTOR)]
        .filter(isVisible)
        .filter(target => !target.closest('[aria-hidden=true]'))
        // WCAG exempts a link inside a sentence.
        .filter(target => getComputedStyle(target).display !== 'inline')
        .flatMap(target => {
          const rect = target.getBoundingClientRect();
          const [width, height] = [rect.width, rect.height].map(Math.round);
          const label = quoteText(target.ariaLabel ?? target.textContent);
          return Math.min(width, height) < MIN_TARGET_SIZE
            ? [`target ${label} is ${width}x${height}`]
            : [];
        })
    );
  }

  function listTextNodes(): Text[] {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const nodes: Text[] = [];
    while (walker.nextNode()) {
      nodes.push(walker.currentNode as Text);
    }
    return nodes.filter(
      node => node.data.trim() && isVisible(node.parentElement!),
    );
  }

  /** The rectangles of the glyphs: no trailing spaces, and no leading above or below. */
  function getWordRects(node: Text): DOMRect[] {
    return [...node.data.matchAll(/\S+/g)]
      .flatMap(({ index, 0: word }) =>
        getLineRects(node, index, index + word.length),
      )
      .map(
        ({ x, y, width, height }) =>
          new DOMRect(x, y + height * 0.15, width, height * 0.7),
      );
  }

  /** numberOfLines truncates on purpose, and a transform belongs to a pan-and-zoom view. */
  const isClippedOnPurpose = (node: Text) =>
    listAncestors(node)
      .map(ancestor => getComputedStyle(ancestor))
      .some(
        style =>
          style.textOverflow === 'ellipsis' || style.transform !== 'none',
      );

  function findOverflow(node: Text, rects: DOMRect[]): string[] {
    let scrollsX = false;
    let scrollsY = false;
    for (const ancestor of listAncestors(node)) {
      const style = getComputedStyle(ancestor);
      scrollsX ||= isScrollable(style.overflowX);
      scrollsY ||= isScrollable(style.overflowY);
      const clips = style.overflow !== 'visible';
      const isPainted =
        style.backgroundColor !== 'rgba(0, 0, 0, 0)' ||
        parseFloat(style.borderRightWidth) > 0;
      if ((!clips && !isPainted) || style.display === 'inline') {
        continue;
      }
      const box = ancestor.getBoundingClientRect();
      const excess = Math.max(
        ...rects.flatMap(({ left, right, top, bottom }) => [
          ...(scrollsX ? [] : [box.left - left, right - box.right]),
          ...(scrollsY ? [] : [box.top - top, bottom - box.bottom]),
        ]),
      );
      if (excess > TOLERANCE) {
        const verb = clips ? 'is clipped' : 'overflows its box';
        return [
          `text ${quoteText(node.data)} ${verb} by ${Math.round(excess)}`,
        ];
      }
    }
    return [];
  }

  /** Addresses, hashes and identifiers may break anywhere, so only plain words count. */
  function findSplitWords(node: Text): string[] {
    return [...node.data.matchAll(/(?<!\S)\p{L}{2,30}(?=[.,:;!?]?(\s|$))/gu)]
      .filter(({ index, 0: word }) => {
        const rects = getLineRects(node, index, index + word.length);
        return rects.some(rect => rect.top > rects[0].top + TOLERANCE);
      })
      .map(([word]) => `word ${quoteText(word)} is split across lines`);
  }

  /** Scrolled content and overlays cover other layers on purpose. */
  const findLayer = (node: Text) =>
    listAncestors(node).find(ancestor => {
      const { overflow, position } = getComputedStyle(ancestor);
      return isScrollable(overflow) || /absolute|fixed|sticky/.test(position);
    });

  const intersects = (a: DOMRect, b: DOMRect) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > TOLERANCE &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > TOLERANCE;

  const textNodes = listTextNodes();
  const texts = textNodes
    .filter(node => !isClippedOnPurpose(node))
    .map(node => ({ node, rects: getWordRects(node), layer: findLayer(node) }));

  function findOverlaps(): string[] {
    return texts.flatMap((text, index) =>
      texts
        .slice(index + 1)
        .filter(
          other =>
            other.layer === text.layer &&
            text.rects.some(a => other.rects.some(b => intersects(a, b))),
        )
        .map(
          other =>
            `text ${quoteText(text.node.data)} overlaps ${quoteText(
              other.node.data,
            )}`,
        ),
    );
  }

  const { scrollWidth, clientWidth } = document.documentElement;
  return [
    ...(scrollWidth > clientWidth ? ['page scrolls sideways'] : []),
    ...findSmallTargets(),
    ...texts.flatMap(({ node, rects }) => findOverflow(node, rects)),
    ...textNodes.flatMap(findSplitWords),
    ...findOverlaps(),
  ];
}
