import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { radii, spacing } from '../theme/scales';
import { createThemedStyles } from '../theme/themeContext';

/** A card. With `divided`, its children are rows that bring their own padding. */
export function Panel({ divided = false, padded = !divided, style, children, ...viewProps }) {
  const styles = useStyles();
  const Container = viewProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.panel, padded && styles.padded, style]} {...viewProps}>
      {divided
        ? Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={styles.divider} />}
              {row}
            </Fragment>
          ))
        : children}
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: { borderRadius: radii.lg, backgroundColor: colors.surface, boxShadow: shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.line },
}));
