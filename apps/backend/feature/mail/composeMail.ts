import { bulletsHtml } from "@minutewell/i18n/document/documentHtml";
import {
  type Html,
  letterhead,
  paint,
  titleHtml,
} from "@minutewell/i18n/document/letterhead";
import { createI18n } from "@minutewell/i18n/i18n";
import { html } from "hono/html";

import type { Mail } from "../../port/mailer";

export const mailText = createI18n().getFixedT(null, "mail");

type Frame = {
  to: string;
  subject: string;
  link?: { label: string; url: string };
  footnote: string;
};

type ShortMail = Frame & { body: string; code?: string; list?: string[] };

/** Gives content the head and the ending that every mail has. */
export function frameMail(
  content: { label?: string; text: string; html: Html },
  { to, subject, link, footnote }: Frame,
): Mail {
  const text = [content.text, link && `${link.label}: ${link.url}`, footnote];
  const page = html`${content.html}
${link && html`<p style="margin:24px 0"><a href="${link.url}" ${paint("button", "display:inline-block;padding:12px 20px;border-radius:14px;font-weight:600;text-decoration:none")}>${link.label}</a></p>`}
<p ${paint("line", "margin:20px 0 0;padding-top:16px;border-top:1px solid;font-size:14px")}><span ${paint("muted")}>${footnote}</span></p>`;
  return {
    to,
    subject,
    text: text.filter(Boolean).join("\n\n"),
    html: letterhead(subject, page, content.label),
  };
}

/** A short mail in plain text and HTML. Every value is escaped. */
export function composeMail({ body, code, list, ...frame }: ShortMail): Mail {
  const bullets = list?.map((line) => `- ${line}`).join("\n");
  const content = {
    text: [body, code, bullets].filter(Boolean).join("\n\n"),
    html: html`${titleHtml(frame.subject)}
<p style="margin:12px 0">${body}</p>
${code && html`<p style="margin:20px 0;font-size:32px;font-weight:700;letter-spacing:6px">${code}</p>`}
${list && bulletsHtml(list.map((text) => ({ text })))}`,
  };
  return frameMail(content, frame);
}
