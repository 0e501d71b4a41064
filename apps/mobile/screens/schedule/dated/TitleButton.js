import { AppText, Icon, spacing, Touchable, TOUCH_TARGET } from '@callboard/ui';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDeferredPages } from './pageContext';
import { PageStack } from './PageStack';

const MENU_ICON = <Icon name="menu-down" size={18} color="textSecondary" />;

const Title = memo(function Title({ page, formatTitle }) {
  return (
    <>
      <AppText variant="bodyStrong" style={styles.title}>
        {formatTitle(page)}
      </AppText>
      {MENU_ICON}
    </>
  );
});

const TitlePages = memo(function TitlePages({ formatTitle }) {
  return (
    <PageStack
      renderPage={(page) => <Title page={page} formatTitle={formatTitle} />}
      pageStyle={styles.page}
    />
  );
});

export function TitleButton({ formatTitle, onPress }) {
  const { page } = useDeferredPages();
  return (
    <Touchable
      aria-label={`${formatTitle(page)}, jump to date`}
      aria-live="polite"
      onPress={onPress}
      style={styles.button}
    >
      <TitlePages formatTitle={formatTitle} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', minHeight: TOUCH_TARGET },
  // The negative margin overlaps the pages, and still lets a wrapped title set the button's height.
  page: {
    width: '100%',
    marginRight: '-100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The title can extend over the padding of the arrow beside it before it wraps.
  title: { flexShrink: 1, marginLeft: -spacing.sm, textAlign: 'center' },
});
