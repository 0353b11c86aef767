import { createI18n } from "@minutewell/i18n/i18n";
import { html } from "hono/html";

import type { Mail } from "../../port/mailer";

export const mailText = createI18n().getFixedT(null, "mail");

type ShortMail = {
  to: string;
  subject: string;
  body: string;
  code?: string;
  list?: string[];
  link?: { label: string; url: string };
  footnote: string;
};

/** A short mail in plain text and HTML. Every value is escaped. */
export function composeMail(mail: ShortMail): Mail {
  const { to, subject, body, code, list, link, footnote } = mail;
  const bullets = list?.map((line) => `- ${line}`).join("\n");
  const text = [
    body,
    code,
    bullets,
    link && `${link.label}: ${link.url}`,
    footnote,
  ];
  const page = html`<!doctype html>
<html lang="en">
<body style="margin:0;padding:24px;background:#FAFAF9;color:#1C1917;font:16px/1.5 system-ui,Arial,sans-serif">
<div style="max-width:480px;margin:auto;padding:28px;background:#FFFFFF;border:1px solid #E7E5E4;border-radius:16px">
<p style="margin:0;font-weight:700;color:#4338CA">Minutewell</p>
<p>${body}</p>
${code && html`<p style="margin:24px 0;font-size:32px;font-weight:700;letter-spacing:6px">${code}</p>`}
${list && html`<ul style="padding-left:20px">${list.map((line) => html`<li style="margin:6px 0">${line}</li>`)}</ul>`}
${link && html`<p style="margin:24px 0"><a href="${link.url}" style="display:inline-block;padding:12px 20px;border-radius:12px;background:#1C1917;color:#FFFFFF;font-weight:600;text-decoration:none">${link.label}</a></p>`}
<p style="margin:0;font-size:14px;color:#655F5A">${footnote}</p>
</div>
</body>
</html>`;
  return {
    to,
    subject,
    text: text.filter(Boolean).join("\n\n"),
    html: String(page),
  };
}
