export * from './applyTemplate.js';
export * from './templateForm.js';
export * from './templateList.js';
