export type Mail = {
  /** One address, so that each delivery succeeds or fails by itself. */
  to: string;
  subject: string;
  text: string;
  html: string;
  replyTo?: { name: string; address: string };
  /** The same id on a retry lets the recipient's mailbox drop a second copy. */
  id?: string;
};

export type Mailer = {
  /** Resolves once the mail server has accepted the mail; else fails with a MailError. */
  send(mail: Mail): Promise<void>;
};

export class MailError extends Error {
  /** The mail server refused the recipient for good, so trying again is pointless. */
  readonly isPermanent: boolean;

  constructor(reason: string, isPermanent: boolean) {
    super(reason);
    this.name = "MailError";
    this.isPermanent = isPermanent;
  }
}

export function isRefusedForGood(error: unknown): boolean {
  return error instanceof MailError && error.isPermanent;
}
