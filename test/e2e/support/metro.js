/** Keeps a source edit from reloading the page when the dev stack's Metro serves the app. */
export function blockHotReload(context) {
  return context.routeWebSocket(/:\d+\/(hot|message)\b/, () => {});
}
