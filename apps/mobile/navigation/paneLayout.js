import { Dimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;
const TABLET_WIDTH = 768;
const DESKTOP_WIDTH = 1180;
const RAIL_WIDTH = 88;
const SIDEBAR_WIDTH = 208;
const MAX_LIST_WIDTH = 400;
const MAX_SIDE_DETAIL_WIDTH = 460;

// A phone keeps one pane in landscape too, so that rotating it resets nothing.
function isPhone() {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) < MIN_TABLET_SIDE;
}

/**
 * Divides `width` among the side navigation, the tab's screen and the screens opened from it. On a
 * phone each has the whole width. A tab that `fillsWidth` gives up room only while a detail is open.
 */
export function getPaneLayout({ width, fillsWidth, hasDetail }) {
  if (width < TABLET_WIDTH || isPhone()) {
    return {
      isSplit: false,
      hasSidebar: false,
      navigationWidth: 0,
      tabWidth: width,
      detailWidth: width,
    };
  }
  const hasSidebar = width >= DESKTOP_WIDTH;
  const navigationWidth = hasSidebar ? SIDEBAR_WIDTH : RAIL_WIDTH;
  const contentWidth = width - navigationWidth;
  const widthBesideList = contentWidth - Math.min(MAX_LIST_WIDTH, Math.round(contentWidth / 2));
  const sideDetailWidth = hasDetail ? Math.min(MAX_SIDE_DETAIL_WIDTH, widthBesideList) : 0;
  const detailWidth = fillsWidth ? sideDetailWidth : widthBesideList;
  return {
    isSplit: true,
    hasSidebar,
    navigationWidth,
    tabWidth: contentWidth - detailWidth,
    detailWidth,
  };
}
