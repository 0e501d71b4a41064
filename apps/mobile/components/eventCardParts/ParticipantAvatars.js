import { Avatar } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '../PersonAvatar';

const MAX_AVATAR_COUNT = 4;
const AVATAR_SIZE = 30;

export function ParticipantAvatars({ event, personIds }) {
  const shownIds =
    personIds.length > MAX_AVATAR_COUNT ? personIds.slice(0, MAX_AVATAR_COUNT - 1) : personIds;
  const hiddenCount = personIds.length - shownIds.length;
  return (
    <View style={styles.row}>
      {shownIds.map((personId, position) => (
        // Positional keys let a recycled list row reuse its avatars.
        <PersonAvatar
          key={position}
          personId={personId}
          name={event.participants[personId].name}
          size={AVATAR_SIZE}
          hasRing
          style={styles.avatar}
        />
      ))}
      {hiddenCount > 0 && (
        <Avatar initials={`+${hiddenCount}`} size={AVATAR_SIZE} hasRing style={styles.avatar} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', paddingLeft: 3 },
  avatar: { marginLeft: -5 },
});
