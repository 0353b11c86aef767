import { z } from "zod";

import { defineEndpoint } from "../endpoint";
import {
  newPasswordSchema,
  passwordSchema,
  timeZoneSchema,
} from "./accountFields";
import { profileSchema } from "./credentials";

export const readProfileEndpoint = defineEndpoint({
  method: "get",
  path: "/account",
  summary: "Read the caller's account",
  reply: profileSchema,
});

export const updateProfileEndpoint = defineEndpoint({
  method: "patch",
  path: "/account",
  summary: "Change the caller's time zone",
  body: z.object({ timeZone: timeZoneSchema }),
  reply: profileSchema,
});

export const changePasswordEndpoint = defineEndpoint({
  method: "put",
  path: "/account/password",
  summary: "Change the password and sign out everywhere else",
  body: z.object({ password: passwordSchema, newPassword: newPasswordSchema }),
});

export const setTwoFactorEndpoint = defineEndpoint({
  method: "put",
  path: "/account/2fa",
  summary: "Switch two-factor on, or off with the password if there is one",
  body: z.object({ enabled: z.boolean(), password: passwordSchema.optional() }),
  reply: profileSchema,
});
