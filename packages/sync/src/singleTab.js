/** The `tabs` of a process that shares its storage with no other. */
export const singleTab = {
  connect({ onLeadership }) {
    onLeadership();
    return () => {};
  },
  postMessage() {},
};
