import { startSmtpInbox } from "@minutewell/dev/server/inbox/smtpInbox";
import { afterAll, expect, test } from "vitest";

import { createSmtpMailer } from "./smtpMailer";

const inbox = await startSmtpInbox();
afterAll(inbox.close);
const mailer = createSmtpMailer(inbox.smtpUrl, "minutewell@example.com");
const mail = {
  to: "ana@example.com",
  subject: "Café",
  text: "Grüße",
  html: "<p>Grüße</p>",
};

test("a subject cannot add a recipient", async () => {
  await mailer.send({ ...mail, subject: "Café\r\nBcc: ben@example.com" });
  expect(inbox.mails).toMatchObject([
    { ...mail, subject: "Café Bcc: ben@example.com" },
  ]);
});

test.each([
  [450, false],
  [550, true],
])("a refusal with %d is permanent: %s", async (status, isPermanent) => {
  inbox.refusals.set("cleo@example.com", status);
  await expect(
    mailer.send({ ...mail, to: "cleo@example.com" }),
  ).rejects.toMatchObject({ isPermanent });
});

test("a refusal of this server's own account is not permanent", async () => {
  inbox.refusals.set("suspended@example.com", 550);
  await expect(
    createSmtpMailer(inbox.smtpUrl, "suspended@example.com").send(mail),
  ).rejects.toMatchObject({ isPermanent: false });
});

test("a server that offers no TLS is not given the password", async () => {
  const url = inbox.smtpUrl.replace("//", "//minutewell:secret@");
  await expect(
    createSmtpMailer(url, "minutewell@example.com").send(mail),
  ).rejects.toThrow("STARTTLS");
});
