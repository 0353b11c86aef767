import type { BackendPorts } from "../../port/backendPorts";
import { isRefusedForGood, type Mail } from "../../port/mailer";

/** For jobs: fails, and so is tried again, unless the mail server has refused for good. */
export function sendUnlessRefused(
  { logger, mailer }: Pick<BackendPorts, "logger" | "mailer">,
  mail: Mail,
): Promise<void> {
  return mailer.send(mail).catch((err: unknown) => {
    if (!isRefusedForGood(err)) throw err;
    logger.warn({ err, mailId: mail.id }, "mail refused");
  });
}
