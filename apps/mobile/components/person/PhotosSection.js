import { MediaSection } from '../media/MediaSection';

export function PhotosSection({ person }) {
  return <MediaSection collection="people" record={person} />;
}
