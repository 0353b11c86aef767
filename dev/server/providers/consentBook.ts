import { randomUUID } from "node:crypto";

import type { ProviderName } from "@minutewell/protocol/account/credentials";
import type { MiddlewareHandler } from "hono";
import type { MutableResponse } from "oauth2-mock-server";

import { addList, type Mailbox, type MailboxContext } from "./mailbox";
import { sampleEvents } from "./sampleEvents";

type Fields = Record<string, string | undefined>;
type Consent = { email: string; scope: string; isLasting: boolean };

/** Which code or token opens what of whose account. */
export type ConsentBook = {
  mailboxes: Map<string, Mailbox>;
  mailboxOf(email: string): Mailbox;
  record(code: string, request: Fields): void;
  /** Makes the token endpoint answer as this provider does. */
  answer(response: MutableResponse, request: { body: Fields }): void;
  requireScope(scope: string): MiddlewareHandler<MailboxContext>;
  revoke(email: string): void;
};

export function createConsentBook(provider: ProviderName): ConsentBook {
  const isGoogle = provider === "google";
  const mailboxes = new Map<string, Mailbox>();
  const consents = new Map<string | undefined, Consent>();

  function issue(kind: string, consent: Consent): string {
    const token = `${kind}-${randomUUID()}`;
    consents.set(token, consent);
    return token;
  }

  function mailboxOf(email: string): Mailbox {
    let mailbox = mailboxes.get(email);
    if (!mailbox) {
      mailbox = { email, events: sampleEvents(provider), lists: [] };
      addList(mailbox, "Tasks");
      mailboxes.set(email, mailbox);
    }
    return mailbox;
  }

  return {
    mailboxes,
    mailboxOf,
    record(code, { email = "", scope = "", access_type, prompt = "" }) {
      const isLasting = isGoogle
        ? access_type === "offline" && prompt.includes("consent")
        : scope.includes("offline_access");
      consents.set(code, { email, scope, isLasting });
    },
    answer(response, { body: { code, refresh_token } }) {
      const consent = consents.get(code ?? refresh_token);
      if (!consent) {
        response.statusCode = 400;
        response.body = { error: "invalid_grant" };
        return;
      }
      // Microsoft replaces a refresh token at each use; Google never does.
      const isSpent = !!code || !isGoogle;
      if (isSpent) consents.delete(code ?? refresh_token);
      Object.assign(response.body, {
        scope: consent.scope,
        access_token: issue("access", consent),
        refresh_token:
          isSpent && consent.isLasting ? issue("refresh", consent) : undefined,
      });
    },
    requireScope: (scope) => async (c, next) => {
      const bearer = /^Bearer (access-.+)/;
      const consent = consents.get(
        bearer.exec(c.req.header("Authorization") ?? "")?.[1],
      );
      if (!consent?.scope.split(" ").includes(scope)) {
        const reason = consent ? "insufficientPermissions" : "authError";
        return c.json({ error: { errors: [{ reason }] } }, consent ? 403 : 401);
      }
      c.set("mailbox", mailboxOf(consent.email));
      return next();
    },
    revoke(email) {
      for (const [token, consent] of consents) {
        if (consent.email === email) consents.delete(token);
      }
    },
  };
}
