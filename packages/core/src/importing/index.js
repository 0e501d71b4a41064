export { ENCODING_LABELS } from './encodingQuestion.js';
export { ImportError } from './ImportError.js';
export { previewImport } from './previewImport.js';
export { readImportFile } from './readImportFile.js';
