import { readInvitees } from "@minutewell/domain/meeting/invitees";

import type { Panel } from "../../navigation/panel";
import { readParked } from "../../repositories/liveRepository";
import { filesPanel } from "../attachments/FilesSection";
import { kpiPanel } from "../kpis/logging/KpiPanel";
import { PeoplePanel } from "../people/PeoplePanel";
import { AgendaPanel } from "./AgendaPanel";
import { ItemsPanel } from "./ItemsPanel";
import { ParkingPanel } from "./ParkingPanel";

/** What a live meeting shows beside its notes, in this order. */
export const panels: Panel[] = [
  { name: "agenda", Content: AgendaPanel, column: "left" },
  {
    name: "items",
    Content: ItemsPanel,
    column: "right",
    async readCount(reader, { id }) {
      const items = await reader.list("itemsOfMeeting", { key: id });
      return items.filter(({ removed }) => !removed).length;
    },
  },
  {
    name: "people",
    Content: PeoplePanel,
    column: "right",
    async readCount(reader, { id }) {
      const invitees = await readInvitees(reader, id);
      const present = invitees.filter(
        ({ participant }) => participant.attended,
      );
      return `${present.length}/${invitees.length}`;
    },
  },
  kpiPanel,
  {
    name: "parking",
    Content: ParkingPanel,
    column: "left",
    readCount: async (reader, { id }) => (await readParked(reader, id)).length,
  },
  filesPanel,
];
