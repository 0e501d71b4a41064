import uuid from 'react-native-uuid';

/** For record and operation ids. It uses Math.random, so it is not fit for secrets. */
export function createId() {
  return uuid.v4();
}
