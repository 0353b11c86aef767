import type { Minutes } from "@minutewell/domain/minutes/readMinutes";
import { derivedId } from "@minutewell/domain/record/derivedId";
import { dateAt } from "@minutewell/domain/time/wallClock";
import { documentHtml } from "@minutewell/i18n/document/documentHtml";
import { documentText } from "@minutewell/i18n/document/documentText";
import { minutesDocument } from "@minutewell/i18n/document/minutesDocument";
import type { WordedDocument } from "@minutewell/i18n/document/wordedDocument";
import { createFormats } from "@minutewell/i18n/formats";
import { createI18n } from "@minutewell/i18n/i18n";
import { wordMinutes } from "@minutewell/i18n/minutes/wordMinutes";
import type { MinutesRequest } from "@minutewell/protocol/minutes/minutesEndpoints";

import type { Mail } from "../../port/mailer";
import { frameMail, mailText } from "../mail/composeMail";

type Sender = { name: string; email: string; timeZone: string } & Omit<
  MinutesRequest,
  "corrects"
>;

const DEFAULT_LOCALE = "en-GB";
const t = createI18n().getFixedT<["minutes", "kpis"]>(null, [
  "minutes",
  "kpis",
]);

function knownLocale(locale = DEFAULT_LOCALE): string {
  try {
    return Intl.DateTimeFormat.supportedLocalesOf(locale)[0] ?? DEFAULT_LOCALE;
  } catch {
    return DEFAULT_LOCALE;
  }
}

/** As the sender's device shows them, with the time zone named for readers elsewhere. */
function wordFor(sender: Sender, minutes: Minutes): WordedDocument {
  const { timeZone, uses24HourClock } = sender;
  const locale = knownLocale(sender.locale);
  const today = dateAt(minutes.startedAt, timeZone);
  const formats = createFormats({ locale, timeZone, uses24HourClock, today });
  const worded = wordMinutes(minutes, { t, formats, locale });
  const zone = new Intl.DateTimeFormat(locale, {
    timeZone,
    timeZoneName: "short",
  })
    .formatToParts(minutes.endedAt)
    .find(({ type }) => type === "timeZoneName");
  const when = `${worded.when}\u00a0${zone?.value ?? timeZone}`;
  return minutesDocument({ ...worded, when }, t);
}

/** Writes the minutes once, and returns what addresses them. */
export function writeMinutesMail(
  minutes: Minutes,
  sender: Sender,
  appUrl: string,
): (to: string) => Mail {
  const { id, title, mailing } = minutes.meeting;
  const { edition = 1, fingerprint = "" } = mailing ?? {};
  const { name, email } = sender;
  const kind = edition > 1 ? "correction" : "minutes";
  const label = mailText(`${kind}.label`);
  const document = { ...wordFor(sender, minutes), label };
  const content = {
    label,
    text: documentText(document),
    html: documentHtml(document),
  };
  const link = {
    label: mailText("minutes.open"),
    url: `${appUrl}/meetings/${id}/minutes`,
  };
  const members = new Set(
    minutes.invitees.map(({ person }) => person.userId && person.email),
  );

  return (to) => ({
    ...frameMail(content, {
      to,
      subject: mailText(`${kind}.subject`, { title }),
      link: members.has(to) ? link : undefined,
      footnote: mailText(`${kind}.footnote`, { name, email }),
    }),
    replyTo: { name, address: email },
    id: derivedId("minutesMail", id, edition, fingerprint, to),
  });
}
