import { Hono } from "hono";
import { html } from "hono/html";

import { type Html, standInPage } from "../http/standInPage";
import type { ReceivedMail } from "./smtpInbox";

function summary(mail: ReceivedMail, index: number): Html {
  return html`<article>
  <h2><a href="/mail/${index}">${mail.subject}</a></h2>
  <small>To ${mail.to} at ${new Date(mail.receivedAt).toLocaleTimeString()}</small>
  <pre>${mail.text}</pre>
</article>`;
}

export function createInboxPage(mails: ReceivedMail[]): Hono {
  return new Hono()
    .get("/", (c) =>
      c.html(
        standInPage(
          "Inbox",
          html`<p>All mail that the server has sent since it started, newest first. <a href="/">Refresh</a></p>
${mails.map(summary).reverse()}`,
        ),
      ),
    )
    .get("/mail.json", (c) => c.json(mails))
    .get("/mail/:index", (c) => {
      const mail = mails[Number(c.req.param("index"))];
      return mail ? c.html(mail.html) : c.notFound();
    });
}
