import type { RuleCode } from "@minutewell/domain/ruleError";

import account from "./locales/en/account.json" with { type: "json" };
import agenda from "./locales/en/agenda.json" with { type: "json" };
import attachments from "./locales/en/attachments.json" with { type: "json" };
import backup from "./locales/en/backup.json" with { type: "json" };
import calendars from "./locales/en/calendars.json" with { type: "json" };
import common from "./locales/en/common.json" with { type: "json" };
import connections from "./locales/en/connections.json" with { type: "json" };
import errors from "./locales/en/errors.json" with { type: "json" };
import exporting from "./locales/en/exporting.json" with { type: "json" };
import insights from "./locales/en/insights.json" with { type: "json" };
import items from "./locales/en/items.json" with { type: "json" };
import kpis from "./locales/en/kpis.json" with { type: "json" };
import live from "./locales/en/live.json" with { type: "json" };
import mail from "./locales/en/mail.json" with { type: "json" };
import meetings from "./locales/en/meetings.json" with { type: "json" };
import minutes from "./locales/en/minutes.json" with { type: "json" };
import people from "./locales/en/people.json" with { type: "json" };
import reminders from "./locales/en/reminders.json" with { type: "json" };
import rules from "./locales/en/rules.json" with { type: "json" };
import search from "./locales/en/search.json" with { type: "json" };
import series from "./locales/en/series.json" with { type: "json" };
import settings from "./locales/en/settings.json" with { type: "json" };
import sync from "./locales/en/sync.json" with { type: "json" };
import welcome from "./locales/en/welcome.json" with { type: "json" };

export const resources = {
  account,
  agenda,
  attachments,
  backup,
  calendars,
  common,
  connections,
  errors,
  exporting,
  insights,
  items,
  kpis,
  live,
  mail,
  meetings,
  minutes,
  people,
  reminders,
  rules: rules satisfies Record<RuleCode, string>,
  search,
  series,
  settings,
  sync,
  welcome,
};
