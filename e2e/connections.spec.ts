import { expect } from "@playwright/test";

import { answerProvider } from "./support/accounts";
import { checkScreen } from "./support/checkScreen";
import { button, checkbox, radio, text } from "./support/controls";
import { test } from "./support/fixtures";
import { addActionItem, startMeeting } from "./support/live";
import { chooseFromMenu, meetingRows } from "./support/meetings";
import { openSettings } from "./support/settings";

const providers = [
  ["google", "Google Workspace", "Google Tasks", "Customer success weekly"],
  ["microsoft", "Microsoft 365", "Microsoft To Do", "Operations weekly"],
];

for (const [name, calendar, taskList, series] of providers) {
  test(`${calendar} brings meetings to a second device, and a tick in ${taskList} completes an item`, async ({
    server,
    createTeam,
    openDevice,
  }) => {
    test.slow();
    // The screens are the same for both providers.
    const check = (screen) => name === "google" && checkScreen(laptop, screen);
    const provider = server.providers[name];
    const [ana] = await createTeam(["Ana Ruiz"]);
    const { email } = ana.user;
    const [laptop, phone] = [await openDevice(ana), await openDevice(ana)];
    const connected = text(laptop, `Connected ${email}`);

    await openSettings(laptop);
    await answerProvider(laptop, `Connect ${calendar}`, email, "Cancel");
    await answerProvider(laptop, `Connect ${calendar}`, email);
    await answerProvider(laptop, `Connect ${taskList}`, email);
    await expect(connected).toHaveCount(2);

    await meetingRows(phone, series).first().click();
    await startMeeting(phone);
    await addActionItem(phone, "Send the renewal quote");

    const tasks = await openDevice();
    const task = checkbox(tasks, "Send the renewal quote");
    await expect(async () => {
      await tasks.goto(provider.url);
      expect(await task.count()).toBe(1);
    }).toPass();
    await task.click();
    await expect(task).toBeChecked();
    await chooseFromMenu(laptop, taskList, "Sync now");
    await phone.goto("/items");
    await radio(phone, "Done").click();
    await expect(
      checkbox(phone, "Complete Send the renewal quote"),
    ).toBeChecked();

    await button(tasks, "Revoke Minutewell’s access").click();
    await chooseFromMenu(laptop, taskList, "Disconnect");
    await check("disconnect");
    await button(laptop, "Disconnect").click();
    await expect(button(laptop, `Connect ${taskList}`)).toBeVisible();
    await chooseFromMenu(laptop, calendar, "Sync now");
    await button(laptop, "Reconnect").scrollIntoViewIfNeeded();
    await check("connections");
    await answerProvider(laptop, "Reconnect", email);
    await expect(connected).toHaveCount(1);
  });
}
