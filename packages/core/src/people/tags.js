import { collapseWhitespace, foldText } from '../text/index.js';

/** Appends the comma-separated tags of `text`, spelled as in `knownTags` where only case or accents differ. */
export function addTags(tags, text, knownTags = []) {
  const result = [...tags];
  for (const typedTag of text
    .split(/[,;\n]/)
    .map(collapseWhitespace)
    .filter(Boolean)) {
    const isSameTag = (tag) => foldText(tag) === foldText(typedTag);
    if (!result.some(isSameTag)) result.push(knownTags.find(isSameTag) ?? typedTag);
  }
  return result;
}

/** Returns the `knownTags` that contain `text` and are not in `tags`. */
export function suggestTags(tags, text, knownTags) {
  const foldedText = foldText(text.trim());
  return knownTags.filter((tag) => !tags.includes(tag) && foldText(tag).includes(foldedText));
}
