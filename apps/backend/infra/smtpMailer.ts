import { SECOND } from "@minutewell/domain/time/duration";
import { createTransport } from "nodemailer";

import { MailError, type Mailer } from "../port/mailer";

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  // No pool: it would retry by itself, and only the job queue may.
  const transport = createTransport({
    url: smtpUrl,
    // A password is never sent in the clear.
    requireTLS: new URL(smtpUrl).password !== "",
    connectionTimeout: 8 * SECOND,
    greetingTimeout: 8 * SECOND,
    socketTimeout: 30 * SECOND,
  });
  const senderDomain = sender.split("@")[1];

  return {
    async send({ to, id, ...content }) {
      await transport
        .sendMail({
          ...content,
          from: { name: "Minutewell", address: sender },
          to: { name: "", address: to },
          messageId: id && `<${id}@${senderDomain}>`,
          headers: { "Auto-Submitted": "auto-generated" },
        })
        .catch((error: Error & { responseCode?: number }) => {
          throw new MailError(error.message, (error.responseCode ?? 0) >= 500);
        });
    },
  };
}
