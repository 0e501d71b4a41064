/**
 * Keeps the talents that match every criterion. `tags` must all be present; `optionsByFieldId`
 * lists the accepted options of each select field. A talent without a filtered size does not match.
 */
export function filterTalents(talents, { sizeRanges, tags, optionsByFieldId }) {
  const selections = Object.entries(optionsByFieldId).filter(([, options]) => options.length > 0);
  const predicates = [
    ...sizeRanges.map(
      ({ key, min, max }) =>
        ({ sizes }) =>
          sizes[key] >= min && sizes[key] <= max,
    ),
    ...tags.map((tag) => (talent) => talent.tags.includes(tag)),
    ...selections.map(
      ([fieldId, options]) =>
        ({ custom }) =>
          options.includes(custom[fieldId]),
    ),
  ];
  return predicates.reduce((matches, predicate) => matches.filter(predicate), talents);
}

/** Returns `{ free, option, booked, unavailable }`, each in the order of `talents`. */
export function groupByAvailability(talents, availabilityByPerson) {
  const groups = { free: [], option: [], booked: [], unavailable: [] };
  for (const talent of talents) groups[availabilityByPerson.get(talent.id) ?? 'free'].push(talent);
  return groups;
}
