/** The labels of the lines in which a calendar import names the attendees that it does not link. */
export const ATTENDEE_LABELS = { unlinked: 'Not in People', declined: 'Declined' };

export function formatAttendee({ name, email }) {
  return name && email && name !== email ? `${name} (${email})` : name || email;
}

/** Where both have an e-mail address it decides, so that a namesake does not match. */
function isSamePerson(attendeeText, person) {
  const text = attendeeText.toLowerCase();
  const name = person.fullName.toLowerCase();
  const email = person.email?.toLowerCase();
  if (text === name || text === email) return true;
  return email ? text.endsWith(` (${email})`) : text.startsWith(`${name} (`);
}

/** Removes `person` from the attendee lines of `agencyNotes`. Other lines are unchanged. */
export function removeAttendee(agencyNotes, person) {
  const prefixes = Object.values(ATTENDEE_LABELS).map((label) => `${label}: `);
  const lines = agencyNotes.split('\n').flatMap((line) => {
    const prefix = prefixes.find((candidate) => line.startsWith(candidate));
    if (!prefix) return line;
    const attendeeTexts = line.slice(prefix.length).split(', ');
    const remaining = attendeeTexts.filter((text) => !isSamePerson(text, person));
    return remaining.length > 0 ? prefix + remaining.join(', ') : [];
  });
  return lines.join('\n');
}
