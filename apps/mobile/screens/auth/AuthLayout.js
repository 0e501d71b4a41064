import { AppText, spacing } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { Screen } from '../../components/Screen';

/** A narrow column. A `title` gives it a header with Back; a `headline` centres it under the app's mark. */
export function AuthLayout({ title, headline, intro, children }) {
  return (
    <Screen title={title}>
      <View style={[styles.column, headline && styles.centered]}>
        {headline ? (
          <View style={styles.hero}>
            <BrandMark size={72} />
            <AppText role="heading" aria-level={1} variant="display" style={styles.headline}>
              {headline}
            </AppText>
            <AppText color="textSecondary" style={styles.tagline}>
              {intro}
            </AppText>
          </View>
        ) : (
          <AppText color="textSecondary">{intro}</AppText>
        )}
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: spacing.md },
  centered: { flexGrow: 1, justifyContent: 'center' },
  hero: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.md },
  headline: { marginTop: spacing.md, textAlign: 'center' },
  tagline: { maxWidth: '100%', textAlign: 'center' },
});
