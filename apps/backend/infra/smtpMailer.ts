import { SECOND } from "@minutewell/domain/time/duration";
import { createTransport } from "nodemailer";

import { MailError, type Mailer } from "../port/mailer";

type SmtpFailure = Error & { command?: string; responseCode?: number };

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
        .catch(({ message, command, responseCode = 0 }: SmtpFailure) => {
          // Any other refusal, as of a password or for a spent quota, is the operator's to mend.
          const isPermanent = command === "RCPT TO" && responseCode >= 500;
          throw new MailError(message, isPermanent);
        });
    },
  };
}
