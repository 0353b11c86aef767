/** Settings that let the backend run on a laptop with nothing configured. */
export const devEnvironment = {
  DATABASE_URL:
    process.env.DATABASE_URL || "postgres://localhost:5432/minutewell_dev",
  MASTER_KEY: Buffer.from("not a secret: development only!!").toString(
    "base64",
  ),
  PUBLIC_URL: "http://localhost:3000",
  SMTP_URL: "smtp://127.0.0.1:2525",
  MAIL_FROM: "minutewell@example.com",
  GOOGLE_CLIENT_ID: "minutewell-google",
  GOOGLE_CLIENT_SECRET: "not a secret",
  MICROSOFT_CLIENT_ID: "minutewell-microsoft",
  MICROSOFT_CLIENT_SECRET: "not a secret",
  LOG_LEVEL: process.env.LOG_LEVEL || "warn",
};
