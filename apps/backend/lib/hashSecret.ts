import { hash } from "node:crypto";

/** What is stored of a random secret: enough to recognise it, not to use it. */
export function hashSecret(secret: string): string {
  return hash("sha256", secret, "base64url");
}
