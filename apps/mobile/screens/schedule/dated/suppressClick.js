/** On a phone, an active gesture already cancels the press under it. */
export function suppressClick() {}
