import type { SmtpInbox } from "@minutewell/dev/server/inbox/smtpInbox";
import { codeIn } from "@minutewell/dev/testing/codeIn";
import { expect } from "@playwright/test";

/** Empties the inbox, and reads what arrives from now on. */
export function watchInbox({ mails, refusals }: SmtpInbox) {
  mails.length = 0;
  refusals.clear();
  const read = new Set();

  /** Waits for the oldest unread mail to this address. */
  async function next(address: string) {
    const unread = () =>
      mails.find((mail) => mail.to === address && !read.has(mail));
    await expect.poll(unread, `a mail to ${address}`).toBeDefined();
    const mail = unread();
    read.add(mail);
    return mail;
  }

  const nextCode = async (address: string) => codeIn(await next(address));
  return { mails, refusals, next, nextCode };
}
