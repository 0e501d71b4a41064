/** The tab that holds the Web Lock `name` is the leader. All tabs share their queue changes. */
export function createStorageTabs(name) {
  let channel = null;
  return {
    connect({ onLeadership, onMessage }) {
      channel = new BroadcastChannel(name);
      channel.onmessage = ({ data }) => onMessage(data);
      let releaseLock;
      const disconnection = new Promise((resolve) => {
        releaseLock = resolve;
      });
      navigator.locks.request(name, () => {
        onLeadership();
        return disconnection;
      });
      return () => {
        releaseLock();
        channel?.close();
        channel = null;
      };
    },
    postMessage: (message) => channel?.postMessage(message),
  };
}
