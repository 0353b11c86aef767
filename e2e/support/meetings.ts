import { expect, type Page } from "@playwright/test";

import { button, field, heading, radio } from "./controls";

type MeetingInput = {
  title: string;
  /** Names or addresses, as one pasted list or one by one. */
  invitees?: string | string[];
  topics?: [title: string, minutes: number][];
  date?: string;
  start?: string;
  length?: string | number;
  /** The name of a chip, such as "Weekly". */
  repeat?: string;
};

/** Opens "New meeting" from the list and fills it in, without saving. */
export async function fillMeetingForm(page: Page, meeting: MeetingInput) {
  const { title, date, start, length, repeat, invitees = [] } = meeting;
  await button(page, "+ Meeting").click();
  const values = { Title: title, Date: date, Start: start, Length: length };
  for (const [name, value] of Object.entries(values)) {
    if (value !== undefined) await field(page, name).fill(String(value));
  }
  if (repeat) await radio(page, repeat).click();
  for (const invitee of [invitees].flat()) {
    await field(page, "Invitees").fill(invitee);
    await field(page, "Invitees").press("Enter");
  }
}

/** Starts on the list of meetings, and ends on the new meeting's detail. */
export async function createMeeting(page: Page, meeting: MeetingInput) {
  await fillMeetingForm(page, meeting);
  await button(page, "Save").click();
  await expect(heading(page, meeting.title)).toBeVisible();
  for (const [title, minutes] of meeting.topics ?? []) {
    await addTopic(page, title, minutes);
  }
}

export async function addTopic(page: Page, title: string, minutes = 5) {
  await field(page, "Topic minutes").fill(String(minutes));
  await field(page, "Add topic").fill(title);
  await field(page, "Add topic").press("Enter");
  await expect(button(page, `Options for ${title}`).last()).toBeVisible();
}

/** A meeting's rows in the list, the next meeting's card included. */
export const meetingRows = (page: Page, title: string) =>
  page
    .getByRole("button", { name: /\d:\d\d.*(topic|agenda|calendar)/ })
    .filter({ has: page.getByText(title, { exact: true }) });

export async function chooseFromMenu(
  page: Page,
  subject: string,
  item: string,
) {
  await button(page, `Options for ${subject}`).click();
  await button(page.getByRole("dialog"), item).click();
}
