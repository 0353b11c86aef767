import { update } from "../change/change";
import type { Editor } from "../change/editor";
import { pauseTimer } from "./moveTimer";

/** Ends a live meeting, now or at an earlier time. */
export async function endMeeting(
  editor: Editor,
  meetingId: string,
  at = editor.now,
): Promise<void> {
  const { status, startedAt } = await editor.require("meeting", meetingId);
  if (status !== "live") return;
  const endedAt = Math.max(at, startedAt ?? at);
  await pauseTimer(editor, meetingId, endedAt);
  // A change of its own, which holds even where someone else moved the timer first.
  await editor.change([
    update("meeting", meetingId, { status: "ended", endedAt }),
  ]);
}
