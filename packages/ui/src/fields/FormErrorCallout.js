import { View } from 'react-native';
import { Callout } from '../display/Callout';
import { useFieldRef } from './useFieldRef';

/** The error of a form value that has no control. With the field's `ref`, a failed submit reveals it. */
export function FormErrorCallout({ ref, message }) {
  return (
    <View ref={useFieldRef(ref)} tabIndex={-1} collapsable={false}>
      <Callout tone="error">{message}</Callout>
    </View>
  );
}
