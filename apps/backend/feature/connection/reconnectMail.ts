import { createI18n } from "@minutewell/i18n/i18n";
import { z } from "zod";

import type { BackendPorts } from "../../port/backendPorts";
import { handleJob, type JobHandler } from "../../port/jobs";
import { composeMail } from "../mail/composeMail";
import { sendUnlessRefused } from "../mail/sendUnlessRefused";

const text = createI18n().getFixedT(null, "connections");

export const reconnectMailJob = {
  name: "mailReconnect",
  payload: z.object({ id: z.string() }),
  maxAttempts: 12,
};

/** Nobody watches Settings, and a calendar that has stopped looks like a quiet week. */
export function handleReconnectMail(
  ports: BackendPorts,
  settingsUrl: string,
): JobHandler {
  const { connections, users } = ports.database;
  return handleJob(reconnectMailJob, async ({ id }) => {
    const connection = await connections.find(id);
    const user = connection && (await users.find(connection.userId));
    if (!user) return;
    const name = text(`services.${connection.service}`);
    const mail = composeMail({
      to: user.email,
      subject: text("mail.subject", { name }),
      body: text("mail.body", { name }),
      link: { label: text("mail.open"), url: settingsUrl },
      footnote: text("mail.footnote"),
    });
    await sendUnlessRefused(ports, { ...mail, id });
  });
}
