/** Maps that merge per key. Entries of `participants` also merge per field. */
export const MAP_FIELDS = ['custom', 'sizes', 'participants', 'attachments'];

/** Lists that merge per element. */
export const SET_FIELDS = ['photoKeys', 'tags'];

export const MEDIA_FIELDS = ['photoKeys', 'coverPhotoKey', 'attachments'];

/** Written separately, these fields would merge into values that nobody chose. */
export const ATOMIC_FIELDS = {
  events: ['start', 'end', 'allDay'],
  bookOuts: ['start', 'end', 'allDay'],
  replies: ['answer', 'start', 'end', 'location'],
};

export const IMMUTABLE_FIELDS = {
  fieldDefs: ['target', 'type'],
  bookOuts: ['personId', 'parentOwnerId'],
  replies: ['eventId', 'personId', 'parentOwnerId'],
};

/** A reply's id is derived, so two devices can both create it. The later create replaces its values. */
export const UPSERT_COLLECTIONS = ['replies'];
