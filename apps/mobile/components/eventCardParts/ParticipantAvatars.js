import { Avatar, createThemedStyles } from '@callboard/ui';
import { View } from 'react-native';
import { PersonAvatar } from '../PersonAvatar';

const MAX_AVATAR_COUNT = 4;
const AVATAR_SIZE = 30;

export function ParticipantAvatars({ event, personIds }) {
  const styles = useStyles();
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
          style={styles.avatar}
        />
      ))}
      {hiddenCount > 0 && (
        <Avatar initials={`+${hiddenCount}`} size={AVATAR_SIZE} style={styles.avatar} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexGrow: 1, flexDirection: 'row', paddingLeft: 3 },
  avatar: { marginLeft: -5, borderWidth: 2, borderColor: colors.surface },
}));
