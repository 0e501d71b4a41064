import { containsAllTerms, foldText, getSearchTerms } from '../text/index.js';

/** Returns the templates whose name, title or location matches `query`, sorted by name. */
export function searchTemplates(templates, query) {
  const terms = getSearchTerms(query);
  return templates
    .filter(({ name, title, location }) => {
      const searchText = foldText(`${name} ${title} ${location}`);
      return containsAllTerms(searchText, terms);
    })
    .sort((first, second) => first.name.localeCompare(second.name));
}
