import { meetingStatuses } from "@minutewell/domain/meeting/meetingSchema";
import type {
  IndexQuery,
  RecordReader,
} from "@minutewell/domain/record/recordReader";
import type { SavedSignIn } from "@minutewell/ports/credentialStore";
import type { DevicePorts } from "@minutewell/ports/devicePorts";
import { openReplica } from "@minutewell/sync/replica/replica";

import { type Profiles, readProfiles } from "./profiles";
import type { Workspace } from "./WorkspaceContext";

async function holdsMeetings(reader: RecordReader): Promise<boolean> {
  // The phone's untouched events are not the user's work.
  async function holdsAny(query: IndexQuery): Promise<boolean> {
    const page = await reader.list("meetingsWithStatus", query);
    if (page.some(({ deviceOnly }) => !deviceOnly)) return true;
    return page.length > 0 && holdsAny({ ...query, after: page.at(-1) });
  }
  const found = await Promise.all(
    meetingStatuses.map((key) => holdsAny({ key, limit: 100 })),
  );
  return found.includes(true);
}

/** Whether a local user has left meetings on this device. */
export async function hasLocalMeetings(
  ports: DevicePorts,
  open?: Workspace | null,
): Promise<boolean> {
  if (open && !open.account) return holdsMeetings(open.replica.reader);
  const { local } = await readProfiles(ports.keyValues);
  if (!local) return false;
  const { reader, close } = await openReplica(ports, local);
  return holdsMeetings(reader).finally(close);
}

/** Gives the user a store: the one they have, the local user's if that is to be uploaded, or a new one. */
export function admitUser(
  { account, local, discarded = account?.storeName }: Profiles,
  user: SavedSignIn["user"],
  { upload, newStoreName }: { upload: boolean; newStoreName: string },
): Profiles {
  const setAside = local && { ...local, inUse: false };
  if (account?.userId === user.id) return { account, local: setAside };
  if (local && upload) {
    const { storeName, personId } = local;
    return { account: { storeName, personId, userId: user.id }, discarded };
  }
  return {
    account: {
      storeName: newStoreName,
      personId: user.personId,
      userId: user.id,
    },
    local: setAside,
    discarded,
  };
}
