// A position is `{ row, label }`: a 1-based row, card or event number, and its name for the user.

export const FILE_POSITION = { row: null, label: 'File' };

export function createPosition(noun, row) {
  return { row, label: `${noun} ${row}` };
}

/** The record at `position` is not imported. */
export function createError(position, name, message) {
  return { severity: 'error', position, name, message };
}

/** The import goes ahead, with the change that `message` describes. */
export function createWarning(position, name, message) {
  return { severity: 'warning', position, name, message };
}
