/**
 * A list cell that keeps its place in the DOM in step with its place in the list. FlashList reuses
 * cells in any order and positions them with CSS, but the Tab key and screen readers follow the DOM.
 * CSS `reading-order` would replace this file, once browsers other than Chromium have it.
 */
import { useImperativeHandle, useLayoutEffect, useRef, type ComponentRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type Cell = ComponentRef<typeof View> & HTMLElement;

const placeOf = (cell: Element) => Number(cell.getAttribute('data-place'));
const precedes = (cell: Element, other: Element) =>
  !!(cell.compareDocumentPosition(other) & Node.DOCUMENT_POSITION_FOLLOWING);

/** Unlike the older way, `moveBefore` lets a cell's animation run on. */
function move(list: Element, cell: Element, next: Node | null) {
  if (typeof list.moveBefore === 'function') list.moveBefore(cell, next);
  else list.insertBefore(cell, next);
}

function putInOrder(list: Element) {
  const cells = [...list.children].sort((a, b) => placeOf(a) - placeOf(b));
  // Moving a cell drops its focus and any press under way, so the focused one stays where it is.
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused >= 0 ? focused : Math.floor(cells.length / 2);
  cells.slice(0, fixed + 1).reduceRight((next, cell) => {
    if (precedes(next, cell)) move(list, cell, next);
    return cell;
  });
  cells.slice(fixed).reduce((previous, cell) => {
    if (precedes(cell, previous)) move(list, cell, previous.nextSibling);
    return cell;
  });
}

export function ListCell({
  index,
  ref,
  ...view
}: ViewProps & { index: number; ref: Ref<unknown> }) {
  const cell = useRef<Cell>(null);
  useImperativeHandle(ref, () => cell.current, []);
  useLayoutEffect(() => {
    const list = cell.current?.parentElement;
    if (list) putInOrder(list);
  }, [index]);
  return <View ref={cell} {...view} {...{ dataSet: { place: index } }} />;
}
