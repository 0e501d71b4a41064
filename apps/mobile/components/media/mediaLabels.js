/** What users call the images of each collection. */
export const MEDIA_LABELS = {
  people: { heading: 'Photos', singular: 'Photo', noun: 'photo' },
  events: { heading: 'Attachments', singular: 'Attachment', noun: 'attachment' },
};

export const MEDIA_NOT_SET_UP_MESSAGE = 'Photo storage is not set up for this agency.';
