import { containsAllTerms, foldText, getSearchTerms } from '../text/index.js';
import { ALL_TIME } from '../time/index.js';

/**
 * Searches events by title, location and participant name. Folded text is cached per day. A query
 * stops at its limit, and skips the days that a prefix of it has already ruled out.
 */
export function createEventSearch(index) {
  let cache = null;

  function validateCache() {
    const nameVersion = index.getNameVersion();
    if (cache?.nameVersion === nameVersion) return;
    cache = { nameVersion, days: new WeakMap(), foldedTexts: new Map() };
  }

  function getFoldedText(text) {
    if (!cache.foldedTexts.has(text)) cache.foldedTexts.set(text, foldText(text));
    return cache.foldedTexts.get(text);
  }

  function getEventText({ event }) {
    return [event.title, event.location, ...index.getParticipantNames(event)]
      .map(getFoldedText)
      .join('\n');
  }

  function getSearchDay(bucket) {
    const entries = bucket.getSortedEntries();
    if (!cache.days.has(entries)) {
      const texts = entries.map(getEventText);
      cache.days.set(entries, { entries, texts, allText: texts.join('\n'), rejectedQuery: null });
    }
    return cache.days.get(entries);
  }

  function findInBucket(bucket, terms, query) {
    const day = getSearchDay(bucket);
    if (day.rejectedQuery && query.startsWith(day.rejectedQuery)) return [];
    const matches = containsAllTerms(day.allText, terms)
      ? day.entries.filter((_, position) => containsAllTerms(day.texts[position], terms))
      : [];
    if (matches.length === 0) day.rejectedQuery = query;
    return matches;
  }

  /** Returns `{upcoming, past, hasMore}`: at most `limit` entries, each list nearest to `now` first. */
  function findEvents(text, { now, limit }) {
    const terms = getSearchTerms(text);
    if (terms.length === 0) return { upcoming: [], past: [], hasMore: false };
    validateCache();
    const query = terms.join(' ');
    const matches = [];

    const future = { start: now, end: Infinity };
    for (const bucket of index.getDayBuckets(future)) {
      if (matches.length > limit) break;
      const entries = findInBucket(bucket, terms, query);
      matches.push(...entries.filter((entry) => bucket.isFirstBucketOf(entry, future)));
    }
    for (const bucket of index.getDayBuckets({ start: -Infinity, end: now }).reverse()) {
      if (matches.length > limit) break;
      const entries = findInBucket(bucket, terms, query).filter((entry) => entry.end <= now);
      matches.push(...entries.filter((entry) => bucket.isFirstBucketOf(entry, ALL_TIME)).reverse());
    }

    const page = matches.slice(0, limit);
    return {
      upcoming: page.filter((entry) => entry.end > now),
      past: page.filter((entry) => entry.end <= now),
      hasMore: matches.length > limit,
    };
  }

  /** Caches the text of up to `dayCount` more days. Returns whether any day is still uncached. */
  function warmCache(dayCount) {
    validateCache();
    const uncachedBuckets = index
      .getDayBuckets(ALL_TIME)
      .filter((bucket) => !cache.days.has(bucket.getSortedEntries()));
    uncachedBuckets.slice(0, dayCount).forEach(getSearchDay);
    return uncachedBuckets.length > dayCount;
  }

  return { findEvents, warmCache };
}
