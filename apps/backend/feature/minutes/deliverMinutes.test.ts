import { once } from "node:events";
import { createServer } from "node:net";

import { openMinutesScene } from "@minutewell/dev/testing/minutesScene";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { expect, onTestFinished, test, vi } from "vitest";

import { createPinoLogger } from "../../infra/logger";
import { createSmtpMailer } from "../../infra/smtpMailer";

test.each(["down", "hanging"])(
  "with the mail server %s all lack the minutes, and a resend keeps each Message-ID",
  async (trouble) => {
    const server = createServer().listen(0, "127.0.0.1");
    await once(server, "listening");
    const url = `smtp://127.0.0.1:${server.address().port}?greetingTimeout=50`;
    if (trouble === "down") server.close();
    else onTestFinished(() => void server.close());
    const send = vi.fn(createSmtpMailer(url, "minutewell@example.com").send);
    const backend = openMemoryBackend({
      mailer: { send },
      logger: createPinoLogger("silent"),
    });
    onTestFinished(backend.close);

    const scene = await openMinutesScene(backend);
    await scene.end();
    await scene.send();
    expect(await scene.statuses()).toEqual({
      Ana: "failed",
      Ben: "failed",
      Gia: "failed",
    });

    send.mockResolvedValue();
    await scene.send();
    expect(await scene.statuses()).toEqual({
      Ana: "sent",
      Ben: "sent",
      Gia: "sent",
    });
    const ids = send.mock.calls.map(([{ id }]) => id);
    expect(ids.slice(3)).toEqual(ids.slice(0, 3));
  },
);
