import type { SavedSignIn } from "@minutewell/ports/credentialStore";
import type { RecorderVoice } from "@minutewell/sync/files/meetingRecorder";

import type { Workspace } from "./WorkspaceContext";

/** What the session has to say to the user, or ask them. */
export type SessionDialogs = RecorderVoice & {
  localName: string;
  confirmUpload(signIn: SavedSignIn): Promise<boolean>;
  /** Asks only if the account that is being replaced has unsent changes. */
  confirmSwitch(replaced: Workspace): Promise<boolean>;
  tellMembershipEnded(): void;
};
