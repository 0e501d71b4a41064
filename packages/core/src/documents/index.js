export * from './callSheet.js';
export * from './callSheetHtml.js';
export * from './compCard.js';
export * from './compCardHtml.js';
