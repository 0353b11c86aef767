import {
  idSchema,
  instantSchema,
} from "@minutewell/domain/record/fieldSchemas";
import { z } from "zod";

export const providerNames = ["google", "microsoft"] as const;

export type ProviderName = (typeof providerNames)[number];

export const profileSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  /** The person record that stands for this user. */
  personId: idSchema,
  email: z.string(),
  name: z.string(),
  /** How the account was created. */
  authProvider: z.enum(["password", ...providerNames]),
  hasPassword: z.boolean(),
  twoFactor: z.boolean(),
  timeZone: z.string(),
});

export type Profile = z.output<typeof profileSchema>;

export const companySummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  adminId: idSchema,
  trialEndsAt: instantSchema,
});

export type CompanySummary = z.output<typeof companySummarySchema>;

/** What a sign-in gives a device. */
export const credentialsSchema = z.object({
  token: z.string(),
  user: profileSchema,
  company: companySummarySchema,
  /** The AES-256 key that seals the company's notes. */
  companyKey: z.object({ version: z.int(), base64: z.string() }),
});

export type Credentials = z.output<typeof credentialsSchema>;
