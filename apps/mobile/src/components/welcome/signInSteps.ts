import {
  emailSchema,
  nameSchema,
} from "@minutewell/domain/record/fieldSchemas";
import {
  codeSchema,
  newPasswordSchema,
  passwordSchema,
} from "@minutewell/protocol/account/accountFields";
import {
  confirmCodeEndpoint,
  passwordSignInEndpoint,
  requestResetEndpoint,
  resetPasswordEndpoint,
  type SignInReply,
  signUpEndpoint,
} from "@minutewell/protocol/account/signInEndpoints";
import type { ApiClient } from "@minutewell/sync/api/apiClient";
import { z } from "zod";

// One form serves every step, so that what was typed survives going back and forth.
const fields = z.object({
  name: z.string(),
  email: z.string(),
  password: z.string(),
  code: z.string(),
});

export type SignInFields = z.output<typeof fields>;

export type Errand = "signIn" | "signUp" | "reset";

export const signInSteps = {
  signIn: {
    schema: fields.extend({ email: emailSchema, password: passwordSchema }),
    endpoint: passwordSignInEndpoint,
  },
  signUp: {
    schema: fields.extend({
      name: nameSchema,
      email: emailSchema,
      password: newPasswordSchema,
    }),
    endpoint: signUpEndpoint,
  },
  reset: {
    schema: fields.extend({ email: emailSchema }),
    endpoint: requestResetEndpoint,
  },
  code: {
    schema: fields.extend({ code: codeSchema }),
    endpoint: confirmCodeEndpoint,
  },
  newPassword: {
    schema: fields.extend({ code: codeSchema, password: newPasswordSchema }),
    endpoint: resetPasswordEndpoint,
  },
};

export type SignInStep = keyof typeof signInSteps;

export function stepOf(errand: Errand, awaitsCode: boolean): SignInStep {
  if (!awaitsCode) return errand;
  return errand === "reset" ? "newPassword" : "code";
}

/** Sends only those of the values that the step's endpoint asks for. */
export function sendStep(
  api: ApiClient,
  step: SignInStep,
  values: SignInFields & { timeZone: string; challenge?: string },
): Promise<SignInReply> {
  const { endpoint } = signInSteps[step];
  return api.call(endpoint, { body: endpoint.body.parse(values) });
}
