import {
  emailSchema,
  nameSchema,
} from "@minutewell/domain/record/fieldSchemas";
import { z } from "zod";

import { defineEndpoint } from "../endpoint";
import {
  codeSchema,
  issuedTokenSchema,
  newPasswordSchema,
  passwordSchema,
  timeZoneSchema,
} from "./accountFields";
import { credentialsSchema } from "./credentials";
import { receivedInvitationSchema } from "./invitationEndpoints";

const signedInSchema = credentialsSchema.extend({
  status: z.literal("signedIn"),
  /** The account did not exist before this call. */
  created: z.boolean(),
  invitations: z.array(receivedInvitationSchema),
});

const codeRequiredSchema = z.object({
  status: z.literal("codeRequired"),
  /** Goes back to the server with the code. */
  challenge: z.string(),
  /** Where the code was sent. */
  email: z.string(),
});

export const signInReplySchema = z.discriminatedUnion("status", [
  signedInSchema,
  codeRequiredSchema,
]);

export type SignedIn = z.output<typeof signedInSchema>;
export type CodeRequired = z.output<typeof codeRequiredSchema>;
export type SignInReply = z.output<typeof signInReplySchema>;

/** A zone that the server does not know is no reason to refuse an account. */
export const firstTimeZoneSchema = z
  .string()
  .default("UTC")
  .overwrite((zone) => timeZoneSchema.safeParse(zone).data ?? "UTC");

export const passwordSignInEndpoint = defineEndpoint({
  method: "post",
  path: "/auth/password",
  summary: "Sign in with an address and a password",
  body: z.object({ email: emailSchema, password: passwordSchema }),
  reply: signInReplySchema,
});

export const signUpEndpoint = defineEndpoint({
  method: "post",
  path: "/auth/signup",
  summary: "Ask for an account; it exists once the mailed code is confirmed",
  body: z.object({
    name: nameSchema,
    email: emailSchema,
    password: newPasswordSchema,
    timeZone: firstTimeZoneSchema,
  }),
  reply: codeRequiredSchema,
});

export const confirmCodeEndpoint = defineEndpoint({
  method: "post",
  path: "/auth/2fa",
  summary: "Finish a sign-in or sign-up with the mailed code",
  body: z.object({ challenge: issuedTokenSchema, code: codeSchema }),
  reply: signedInSchema,
});

export const resendCodeEndpoint = defineEndpoint({
  method: "post",
  path: "/auth/resend",
  summary: "Mail a new code, which replaces the last one",
  body: z.object({ challenge: issuedTokenSchema }),
});

export const requestResetEndpoint = defineEndpoint({
  method: "post",
  path: "/auth/reset",
  summary: "Mail a code for choosing a new password",
  body: z.object({ email: emailSchema }),
  reply: codeRequiredSchema,
});

export const resetPasswordEndpoint = defineEndpoint({
  method: "post",
  path: "/auth/reset/confirm",
  summary: "Choose a new password, sign in, and sign out everywhere else",
  body: confirmCodeEndpoint.body.extend({ password: newPasswordSchema }),
  reply: signedInSchema,
});

export const signOutEndpoint = defineEndpoint({
  method: "post",
  path: "/auth/signout",
  summary: "Revoke the caller's token",
});
