import { getCoverPhotoKey } from '@callboard/core/people';
import { getThumbnailKey } from '@callboard/core/records';
import { getInitials } from '@callboard/core/text';
import { Avatar } from '@callboard/ui';
import { memo } from 'react';
import { useRecord } from '../context/agency';
import { useMediaUrl } from '../hooks/useMediaUrl';

/** `name` gives the initials where the viewer may not read the person's record. */
export const PersonAvatar = memo(function PersonAvatar({ personId, name, ...avatarProps }) {
  const person = useRecord('people', personId);
  const coverKey = person ? getCoverPhotoKey(person) : null;
  const uri = useMediaUrl(coverKey && getThumbnailKey(coverKey));
  const initials = getInitials(person?.fullName ?? name ?? '');
  return <Avatar initials={initials} colorKey={personId} uri={uri} {...avatarProps} />;
});
