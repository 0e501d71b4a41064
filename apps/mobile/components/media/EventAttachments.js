import { MediaSection } from './MediaSection';

export function EventAttachments({ event }) {
  return <MediaSection collection="events" record={event} />;
}
