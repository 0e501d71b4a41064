/** By severity, so that red and amber also differ in shape. */
export const CONFLICT_ICONS = { error: 'alert', warning: 'alert-outline' };
