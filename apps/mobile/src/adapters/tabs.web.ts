import type { Tabs } from "@minutewell/ports/tabs";

export function createTabs(): Tabs {
  return {
    exclusive: async (name, task) => await navigator.locks.request(name, task),
    channel(name, onMessage) {
      const channel = new BroadcastChannel(name);
      channel.onmessage = (event) => onMessage(event.data);
      return {
        post: (message) => channel.postMessage(message),
        close: () => channel.close(),
      };
    },
  };
}
