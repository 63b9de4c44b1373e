import { type RefObject, useEffect, useLayoutEffect } from 'react';
import type { View } from 'react-native';
import { sortBy } from 'es-toolkit';

const getIndex = (cell: Element): number =>
  Number(cell.getAttribute('data-index'));

/** Moves cells around an anchor that stays attached, because a moved element loses focus. */
function sortCells(container: Element): void {
  const cells = sortBy([...container.children], [getIndex]);
  const getPosition = (cell: Element): number =>
    [...container.children].indexOf(cell);
  const focusedIndex = cells.findIndex(cell =>
    cell.contains(document.activeElement),
  );
  const anchorIndex =
    focusedIndex >= 0 ? focusedIndex : Math.floor(cells.length / 2);
  cells.slice(anchorIndex).reduce((previous, cell) => {
    if (getPosition(cell) < getPosition(previous)) {
      previous.after(cell);
    }
    return cell;
  });
  cells.slice(0, anchorIndex + 1).reduceRight((next, cell) => {
    if (getPosition(cell) > getPosition(next)) {
      next.before(cell);
    }
    return cell;
  });
}

/**
 * Keeps a cell's siblings sorted by index. FlashList positions recycled cells
 * absolutely, but the Tab key and screen readers follow the DOM order.
 */
export function useCellOrder(ref: RefObject<View | null>, index: number): void {
  useLayoutEffect(() => {
    (ref.current as Element | null)?.setAttribute('data-index', String(index));
  }, [index, ref]);
  useEffect(() => {
    const container = (ref.current as Element | null)?.parentElement;
    if (container) {
      sortCells(container);
    }
  }, [index, ref]);
}
