import { createThemedStyles, EmptyState } from '@callboard/ui';
import {
  CommonActions,
  createNavigatorFactory,
  getFocusedRouteNameFromRoute,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { OpenDetailContext } from '../context/openDetail';
import { PaneProvider } from '../context/pane';
import { TABS } from '../lib/tabs';
import { getPaneLayout } from './paneLayout';
import { PaneRouter } from './PaneRouter';
import { StackView } from './StackView';

/**
 * A native stack on a phone. From tablet width, its first route (the tabs) moves to a pane beside
 * the stack. The stack itself stays mounted, so rotating a tablet keeps what was typed in a form.
 */
function PaneNavigator({ initialTabName, ...navigatorProps }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { state, descriptors, describe, navigation, render } = useNavigationBuilder(
    PaneRouter,
    navigatorProps,
  );

  const [tabsRoute] = state.routes;
  const tabName = getFocusedRouteNameFromRoute(tabsRoute) ?? initialTabName;
  const tab = TABS[tabName];
  const { isSplit, tabWidth, detailWidth } = getPaneLayout({
    width,
    fillsWidth: !tab.emptyDetail,
    hasDetail: state.index > 0,
  });

  // The tabs remount when they move between panes, which clears their navigation state.
  const wasSplitRef = useRef(isSplit);
  useEffect(() => {
    if (wasSplitRef.current === isSplit) return;
    wasSplitRef.current = isSplit;
    navigation.dispatch({
      ...CommonActions.setParams({ screen: tabName }),
      source: tabsRoute.key,
      target: state.key,
    });
  });

  const tabsDescriptor = descriptors[tabsRoute.key];
  const tabsPane = (
    <PaneProvider isTab isSplit={isSplit} width={tabWidth}>
      <OpenDetailContext value={isSplit ? state.routes[1]?.params : undefined}>
        {tabsDescriptor.render()}
      </OpenDetailContext>
    </PaneProvider>
  );
  const emptyDetail = tab.emptyDetail ? (
    <EmptyState icon={tab.icon} title={tab.emptyDetail} />
  ) : null;
  const stackBase = { ...tabsDescriptor, render: () => (isSplit ? emptyDetail : tabsPane) };

  return render(
    <View style={styles.panes}>
      {isSplit && <View style={[styles.fill, detailWidth > 0 && styles.divider]}>{tabsPane}</View>}
      <View style={isSplit ? { width: detailWidth } : styles.fill}>
        <PaneProvider isSplit={isSplit} width={detailWidth}>
          <StackView
            state={state}
            navigation={navigation}
            describe={describe}
            descriptors={{ ...descriptors, [tabsRoute.key]: stackBase }}
          />
        </PaneProvider>
      </View>
    </View>,
  );
}

export const createPaneNavigator = createNavigatorFactory(PaneNavigator);

const useStyles = createThemedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  divider: { borderRightWidth: 1, borderRightColor: colors.line },
}));
