/** The chosen cover can be removed on another device, so it counts only while it is a photo. */
export function getCoverPhotoKey({ photoKeys, coverPhotoKey }) {
  return photoKeys.includes(coverPhotoKey) ? coverPhotoKey : (photoKeys[0] ?? null);
}

/** Returns the person's photo keys with the cover first. */
export function getOrderedPhotoKeys(person) {
  const coverKey = getCoverPhotoKey(person);
  return coverKey ? [coverKey, ...person.photoKeys.filter((key) => key !== coverKey)] : [];
}
