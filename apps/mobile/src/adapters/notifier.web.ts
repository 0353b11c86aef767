import type { Notifier } from "@minutewell/ports/notifier";

export function createNotifier(): Notifier {
  const onDisplay = new Set<Notification>();
  const tapListeners = new Set<() => void>();

  return {
    async permission() {
      // Safari on an iPhone has none.
      const permission = globalThis.Notification?.permission ?? "denied";
      return permission === "default" ? "unasked" : permission;
    },
    async askPermission() {
      await Notification.requestPermission();
    },
    openSettings: null,
    async show({ key, title, body }) {
      const options = { body, tag: key, icon: "/icon-192.png" };
      const notification = new Notification(title, options);
      onDisplay.add(notification);
      notification.onclose = () => onDisplay.delete(notification);
      notification.onclick = () => {
        window.focus();
        notification.close();
        for (const listener of tapListeners) listener();
      };
    },
    scheduler: null,
    async clear() {
      for (const notification of onDisplay) notification.close();
    },
    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
