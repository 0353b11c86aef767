import { PUSH_EVENT } from "@minutewell/protocol/push/pushEndpoints";

import type { BackendPorts } from "../../port/backendPorts";
import { encodeEvent } from "../stream/eventStream";
import { listenOnDemand } from "../stream/listenOnDemand";
import type { LiveStream, LiveStreams } from "../stream/liveStreams";
import { MESSAGES_WAITING } from "./holdMessages";

/** Sends each connected device the messages that it has not confirmed. */
export function createMessageRelay(
  { clock, database, logger }: BackendPorts,
  streams: LiveStreams,
): { close(): Promise<void> } {
  const open = new Set<LiveStream>();

  async function send(receivers: LiveStream[]): Promise<void> {
    if (receivers.length === 0) return;
    const userIds = [...new Set(receivers.map(({ caller }) => caller.userId))];
    const held = await database.push.heldFor(userIds, clock.now());
    if (held.length === 0) return;
    const devices = await database.push.devicesOf(userIds, clock.now());
    const bySession = new Map(devices.map((each) => [each.sessionId, each]));

    for (const { userId, reminder, takenBy } of held) {
      for (const stream of streams.ofUser(userId)) {
        const device = bySession.get(stream.caller.sessionId);
        if (device?.enabled && !takenBy.includes(device.token)) {
          stream.send(encodeEvent(PUSH_EVENT, JSON.stringify(reminder)));
        }
      }
    }
  }

  function deliver(receivers: LiveStream[]): void {
    send(receivers).catch((err: unknown) => {
      logger.warn({ err }, "messages not relayed");
      // They reconnect, and are offered their messages again.
      for (const stream of receivers) stream.close();
    });
  }

  const signals = listenOnDemand(database, MESSAGES_WAITING, {
    onSignal: (userIds) => deliver(userIds.split(" ").flatMap(streams.ofUser)),
    onMissed: () => deliver([...open]),
  });

  streams.onOpen(async (stream) => {
    await signals.start();
    open.add(stream);
    stream.onClose(() => open.delete(stream));
    deliver([stream]);
  });

  return { close: signals.stop };
}
