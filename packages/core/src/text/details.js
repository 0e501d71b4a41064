/** Joins the truthy `details` into one line, as in 'Shoot · Studio 4'. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}
