const VISIBLE_DURATION_MS = 20_000;

const BANNER_STYLE = `
  position: fixed; top: 8px; right: 8px; z-index: 1000; box-sizing: border-box;
  display: flex; width: min(374px, 100vw - 16px); border-radius: 16px;
  background: #1f2937; color: #fff; box-shadow: 0 8px 24px #0006; font: 14px/20px system-ui`;
const LINK_STYLE =
  'flex: 1; min-width: 0; padding: 12px 16px; color: inherit; text-decoration: none';
const BUTTON_STYLE = 'width: 44px; border: 0; background: none; color: inherit; font-size: 20px';

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Draws a push over the page, outside React, as the operating system would on a phone. */
export function showBrowserBanner({ title, body, data }) {
  const banner = createElement(
    'div',
    { role: 'status', ariaLabel: 'Push notification', style: BANNER_STYLE },
    createElement(
      'a',
      { href: `/events/${encodeURIComponent(data.eventId)}`, style: LINK_STYLE },
      createElement('strong', {}, title),
      createElement('div', {}, body),
    ),
    createElement(
      'button',
      { ariaLabel: 'Hide push', style: BUTTON_STYLE, onclick: () => banner.remove() },
      '×',
    ),
  );
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
}
