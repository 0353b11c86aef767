import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export type ReceivedMail = {
  /** From the envelope: who really got it. */
  to: string;
  subject: string;
  text: string;
  html: string;
  replyTo?: string;
  messageId?: string;
  receivedAt: number;
};

export type SmtpInbox = {
  smtpUrl: string;
  mails: ReceivedMail[];
  /** Addresses to turn away, with the SMTP status: 450 for now, 550 for good. */
  refusals: Map<string, number>;
  /** Runs between keeping a mail and telling its sender so. */
  beforeAccepting?(): Promise<unknown>;
  close(): Promise<void>;
};

/** A mail server that keeps what it is sent and delivers nothing. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const mails: ReceivedMail[] = [];
  const refusals = new Map<string, number>();
  const checkAddress: SMTPServer["onRcptTo"] = ({ address }, _, done) => {
    const responseCode = refusals.get(address);
    if (!responseCode) return done();
    done(Object.assign(new Error("Refused"), { responseCode }));
  };
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: checkAddress,
    onRcptTo: checkAddress,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(
        async ({ subject = "", text = "", html, replyTo, messageId }) => {
          for (const { address: to } of envelope.rcptTo) {
            mails.push({
              to,
              subject,
              text,
              html: html || "",
              replyTo: replyTo?.value[0]?.address,
              messageId,
              receivedAt: Date.now(),
            });
          }
          await inbox.beforeAccepting?.();
          done();
        },
        done,
      );
    },
  });
  // A sender that hangs up must not end the process.
  server.on("error", () => {});
  const socket = server.listen(0, "127.0.0.1");
  await once(socket, "listening");
  const inbox: SmtpInbox = {
    smtpUrl: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    mails,
    refusals,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return inbox;
}
