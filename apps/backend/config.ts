import { z } from "zod";

const originSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((url) => new URL(url).pathname === "/", "must not have a path")
  .transform((url) => new URL(url).origin);

const wholeNumberSchema = z.coerce.number().int().min(0);

const keySchema = z
  .string()
  .regex(
    /^[A-Za-z0-9+/]{43}=$/,
    "must be 32 bytes in base64 (openssl rand -base64 32)",
  );

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be a postgres:// address"),
  DATABASE_POOL_SIZE: wholeNumberSchema.min(2).default(10),
  MASTER_KEY: keySchema,
  /** Also opens stored secrets, while the master key is being rotated. */
  SECOND_MASTER_KEY: keySchema.optional(),
  /** Where devices reach this server. */
  PUBLIC_URL: originSchema,
  /** Where the browser build is served, if not by this server. */
  APP_URL: originSchema.optional(),
  WEB_ROOT: z.string().default("apps/mobile/dist"),
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumberSchema.max(65_535).default(3000),
  /** How many proxies in front of this server append to X-Forwarded-For. */
  TRUSTED_PROXIES: wholeNumberSchema.default(0),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  /** Where photos and files are kept, unless S3_URL is set. */
  MEDIA_FOLDER: z.string().default(".data/media"),
  S3_URL: z
    .url({ abort: true })
    .regex(
      /^https?:\/\/[^/:]+:[^/]+@[^/]+\/[\w.-]+(\?region=[\w-]+)?$/,
      "must look like https://KEY:SECRET@host/bucket?region=eu-west-1",
    )
    .optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  MICROSOFT_CLIENT_ID: z.string().optional(),
  MICROSOFT_CLIENT_SECRET: z.string().optional(),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info"),
});

const configSchema = settingsSchema
  .superRefine((settings, context) => {
    for (const provider of ["GOOGLE", "MICROSOFT"] as const) {
      const pair = [
        `${provider}_CLIENT_ID`,
        `${provider}_CLIENT_SECRET`,
      ] as const;
      const path = pair.filter((name) => !settings[name]);
      if (path.length === 1) context.addIssue({ code: "custom", path });
    }
  })
  .transform((settings) => ({
    ...settings,
    APP_URL: settings.APP_URL ?? settings.PUBLIC_URL,
  }));

export type Config = z.output<typeof configSchema>;

/** A fault in how the server is set up. Its message tells the operator what to change. */
export class SetupError extends Error {}

export function readConfig(
  environment: Record<string, string | undefined>,
): Config {
  const given = Object.entries(environment).filter(([, value]) => value);
  const config = configSchema.safeParse(Object.fromEntries(given));
  if (config.success) return config.data;
  const faults = config.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return environment[name] ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new SetupError(["Minutewell cannot start:", ...faults].join("\n  "));
}
