function getOrderBetween(previous, next) {
  if (!previous) return next.order - 1;
  if (!next) return previous.order + 1;
  const midpoint = (previous.order + next.order) / 2;
  return previous.order < midpoint && midpoint < next.order ? midpoint : null;
}

/**
 * Returns the `{ id, order }` writes that move `sortedItems[fromIndex]` to `toIndex`.
 * Only the moved item changes, unless its new neighbours have equal orders.
 */
export function getOrderChanges(sortedItems, fromIndex, toIndex) {
  if (fromIndex === toIndex) return [];
  const items = [...sortedItems];
  const [movedItem] = items.splice(fromIndex, 1);
  const order = getOrderBetween(items[toIndex - 1], items[toIndex]);
  if (order !== null) return [{ id: movedItem.id, order }];

  items.splice(toIndex, 0, movedItem);
  return items
    .map(({ id }, index) => ({ id, order: sortedItems[0].order + index }))
    .filter((change, index) => change.order !== items[index].order);
}
