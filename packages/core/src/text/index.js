export * from './details.js';
export * from './foldText.js';
export * from './names.js';
export * from './numbers.js';
