import { HOUR } from "@minutewell/domain/time/duration";
import { Hono } from "hono";
import { html } from "hono/html";

import { type Html, standInPage } from "../http/standInPage";
import type { ConsentBook } from "./consentBook";
import type { Mailbox, MailboxEvent, MailboxTask } from "./mailbox";

function taskRow({ id, title, due, done }: MailboxTask): Html {
  return html`<li><button name="tick" value="${id}" role="checkbox" aria-checked="${String(done)}" aria-label="${title}">${done ? "☑" : "☐"}</button>
<span>${title} <small>due ${due}</small></span></li>`;
}

function eventRow({ id, title, startAt, mark }: MailboxEvent): Html {
  return html`<li><span>${title} <small>${new Date(startAt).toLocaleString()} ${mark}</small></span>
<button name="postpone" value="${id}">+1 hour</button>
<button name="cancel" value="${id}">Cancel</button></li>`;
}

function mailboxForm({ email, events, lists }: Mailbox): Html {
  return html`<form method="post">
<h2>${email}</h2>
<input type="hidden" name="email" value="${email}">
${lists.map(({ name, tasks }) => tasks[0] && html`<h3>${name}</h3><ul>${tasks.filter(({ deleted }) => !deleted).map(taskRow)}</ul>`)}
<h3>Calendar</h3><ul>${events.map(eventRow)}</ul>
<button name="revoke" value="yes">Revoke Minutewell’s access</button>
</form>`;
}

/** Plays the provider's own apps. */
export function createMailboxPage(title: string, consents: ConsentBook): Hono {
  return new Hono()
    .get("/", (c) =>
      c.html(
        standInPage(
          title,
          html`<p>Accounts appear here once they are connected in Minutewell’s Settings. After a change, choose “Sync now” there. <a href="/">Refresh</a></p>
${[...consents.mailboxes.values()].map(mailboxForm)}`,
        ),
      ),
    )
    .post("/", async (c) => {
      const { email, tick, postpone, cancel, revoke } = await c.req.parseBody();
      const { events, lists } = consents.mailboxOf(String(email));
      for (const task of lists.flatMap(({ tasks }) => tasks)) {
        if (task.id === tick) task.done = !task.done;
      }
      for (const event of events) {
        if (event.id === postpone) event.startAt += HOUR;
        if (event.id === cancel) event.mark = "cancelled";
      }
      if (revoke) consents.revoke(String(email));
      return c.redirect("/", 303);
    });
}
