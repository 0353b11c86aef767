import type { Mail, MailError, Mailer } from "@minutewell/backend/port/mailer";

export type MailRecorder = Mailer & {
  sent: Mail[];
  /** Mail to an address in here fails with its error. */
  failures: Map<string, MailError>;
};

export function createMailRecorder(): MailRecorder {
  const sent: Mail[] = [];
  const failures = new Map<string, MailError>();
  return {
    sent,
    failures,
    async send(mail) {
      const failure = failures.get(mail.to);
      if (failure) throw failure;
      sent.push(mail);
    },
  };
}
