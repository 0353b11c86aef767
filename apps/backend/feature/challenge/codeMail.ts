import type { Mail } from "../../port/mailer";
import { composeMail, mailText } from "../mail/composeMail";
import type { Intent } from "./challengeRepository";

export const CODE_MINUTES = 10;

type DeadEnd = "accountExists" | "noAccount";

/** Why no code can be sent. Only the address's owner is told; the caller sees no difference. */
export function deadEndOf(intent: Intent, hasAccount: boolean): DeadEnd | null {
  if (intent.kind === "signUp" && hasAccount) return "accountExists";
  if (intent.kind === "reset" && !hasAccount) return "noAccount";
  return null;
}

export function deadEndMail(to: string, reason: DeadEnd): Mail {
  return composeMail({
    to,
    subject: mailText(`${reason}.subject`),
    body: mailText(`${reason}.body`),
    footnote: mailText("notYou"),
  });
}

function warningFor({ kind }: Intent): string {
  if (kind === "twoFactor") return mailText("code.notYourSignIn");
  return mailText(kind === "deletion" ? "code.notYourDeletion" : "notYou");
}

export function codeMail(to: string, intent: Intent, code: string): Mail {
  const purpose = intent.kind === "link" ? intent.provider : intent.kind;
  return composeMail({
    to,
    subject: mailText("code.subject"),
    body: mailText(`code.${purpose}`),
    code,
    footnote: [
      mailText("code.validity", { minutes: CODE_MINUTES }),
      warningFor(intent),
    ].join(" "),
  });
}
