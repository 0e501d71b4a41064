function compareByPosition(range, first, second) {
  const difference = range ? first[range.field] - second[range.field] : 0;
  return difference || Number(first.id > second.id) - Number(first.id < second.id);
}

/** Evaluates a transport query over the records of its collection. */
export function runMemoryQuery(records, { filters, range, page }) {
  const isInRange = (record) =>
    !range || (record[range.field] >= range.from && record[range.field] < range.to);
  const matches = records.filter(
    (record) => isInRange(record) && filters.every(({ field, value }) => record[field] === value),
  );
  if (!page) return matches;
  return matches
    .filter((record) => !page.after || compareByPosition(range, record, page.after) > 0)
    .sort((first, second) => compareByPosition(range, first, second))
    .slice(0, page.size);
}
