import { formatCount, getInitials } from '../text/index.js';
import { createDocument, markup } from './html.js';

const LONG_NAME_LENGTH = 28;
const OVERVIEW_PAGE_SIZE = 10;

// The page is slightly shorter than A4, so that rounding never adds a blank page.
const STYLES = `
  .page { position: relative; width: 100%; aspect-ratio: 297 / 208; break-inside: avoid; }
  .page + .page { break-before: page; }
  .content { position: absolute; inset: 30pt 32pt 24pt; display: flex; flex-direction: column; gap: 14pt; }
  header { display: flex; align-items: baseline; justify-content: space-between; gap: 24pt; }
  header .agency { flex: none; max-width: 35%; text-align: right; }
  h1 { font-size: 28pt; font-weight: 800; letter-spacing: -0.02em; line-height: 1.1; }
  h1.long { font-size: 18pt; }
  .spread, .gallery, .overview { display: grid; gap: 8pt; grid-auto-rows: minmax(0, 1fr); min-height: 0; }
  .spread, .gallery { flex: 1; grid-template-columns: repeat(2, minmax(0, 1fr)); }
  .gallery-1 .photo { grid-column: span 2; }
  .gallery-3 .photo:first-child { grid-row: span 2; }
  .photo { position: relative; display: flex; align-items: center; justify-content: center; background: var(--tint); }
  .photo img { position: absolute; inset: 0; width: 100%; height: 100%; object-fit: cover; object-position: 50% 20%; }
  .initials { color: var(--brand); font-size: 96pt; font-weight: 200; }
  dd { font-weight: 700; }
  dd small { color: var(--muted); font-size: 0.85em; font-weight: 400; }
  .size-strip { display: flex; flex-wrap: wrap; gap: 6pt 24pt; }
  .size-strip small { display: block; }
  .size-list { align-self: center; padding-left: 28pt; }
  .size-list div { display: flex; align-items: baseline; gap: 12pt; padding: 7pt 0; font-size: 12pt; }
  .size-list div + div { border-top: 0.5pt solid var(--line); }
  .size-list dt { flex: none; width: 70pt; }
  .size-list small { margin-left: 8pt; }
  .overview { flex: 1; grid-template-columns: repeat(var(--column-count), minmax(0, 1fr)); gap: 12pt 8pt; }
  figure { display: flex; flex-direction: column; gap: 5pt; }
  figure .photo { flex: 1; }
  figure .initials { font-size: 40pt; }
  figcaption b { display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
`;

function renderPhoto(url) {
  return markup`<div class="photo"><img src="${url}" alt=""></div>`;
}

function renderCover({ name, photoUrls }) {
  if (photoUrls.length > 0) return renderPhoto(photoUrls[0]);
  return markup`<div class="photo"><span class="initials">${getInitials(name)}</span></div>`;
}

function renderSizes(sizes, className) {
  const items = sizes.map(
    ({ label, text, convertedText }) =>
      markup`<div><dt>${label}</dt><dd>${text} <small>${convertedText}</small></dd></div>`,
  );
  return markup`<dl class="${className}">${items}</dl>`;
}

function renderPage(heading, agencyName, content) {
  return markup`
    <section class="page"><div class="content">
      <header>
        <h1 dir="auto" class="${heading.length > LONG_NAME_LENGTH && 'long'}">${heading}</h1>
        <p class="agency">${agencyName}</p>
      </header>
      ${content}
    </div></section>`;
}

function renderCard(card) {
  const galleryUrls = card.photoUrls.slice(1);
  if (galleryUrls.length === 0) {
    return markup`<div class="spread">${renderCover(card)}${renderSizes(card.sizes, 'size-list')}</div>`;
  }
  return markup`
    <div class="spread">
      ${renderCover(card)}
      <div class="gallery gallery-${galleryUrls.length}">${galleryUrls.map(renderPhoto)}</div>
    </div>
    ${renderSizes(card.sizes, 'size-strip')}`;
}

function renderOverviewPages(cards, agencyName) {
  const pageCount = Math.ceil(cards.length / OVERVIEW_PAGE_SIZE);
  const rowCount = cards.length > 4 ? 2 : 1;
  const columnCount = rowCount === 1 ? cards.length : OVERVIEW_PAGE_SIZE / rowCount;
  const gridStyle = `--column-count: ${columnCount}; grid-template-rows: repeat(${rowCount}, 1fr)`;
  const figures = cards.map(
    (card, index) => markup`
      <figure>
        ${renderCover(card)}
        <figcaption><b>${card.name}</b><span class="label">Page ${pageCount + index + 1}</span></figcaption>
      </figure>`,
  );
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const pageFigures = figures.slice(
      pageIndex * OVERVIEW_PAGE_SIZE,
      (pageIndex + 1) * OVERVIEW_PAGE_SIZE,
    );
    const grid = markup`<div class="overview" style="${gridStyle}">${pageFigures}</div>`;
    return renderPage('Our selection', agencyName, grid);
  });
}

/**
 * Renders one comp card, or a package of several after an overview. `cards` come from
 * `buildCompCard`. `urlsByPhotoKey` is a Map; a photo that it lacks is left out.
 */
export function renderCompCards({ agencyName, cards, urlsByPhotoKey }) {
  const resolvedCards = cards.map((card) => ({
    ...card,
    photoUrls: card.photoKeys.flatMap((key) => urlsByPhotoKey.get(key) ?? []),
  }));
  const isPackage = cards.length > 1;
  return createDocument({
    title: isPackage
      ? `${agencyName} - ${formatCount(cards.length, 'comp card')}`
      : `${cards[0].name} - comp card`,
    orientation: 'landscape',
    marginPt: 0,
    styles: STYLES,
    body: [
      isPackage && renderOverviewPages(resolvedCards, agencyName),
      resolvedCards.map((card) => renderPage(card.name, agencyName, renderCard(card))),
    ],
  });
}
