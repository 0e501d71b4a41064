/** A native modal needs no accessible name. */
export function labelEnclosingModal() {}
