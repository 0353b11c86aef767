import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";

import { useIsCramped } from "../../hooks/useIsCramped";
import { useIsWide } from "../../hooks/useIsWide";
import { useKeyboardOpen } from "../../hooks/useKeyboardOpen";
import { useTextScale } from "../../hooks/useTextScale";
import type { Panel, PanelName } from "../../navigation/panel";
import type { PageProps } from "../../navigation/routes";
import { useDraft } from "../composer/useDraft";
import { panels } from "./panels";

const THREE_COLUMNS = 1024;
// The heights below which the large timer would leave no room for notes.
const ROOMY = 560;
const ROOMY_WITH_CHIPS = 740;

// In a column the items come last: the notes show them too, and their list keeps growing.
const STACK_ORDER: PanelName[] = [
  "agenda",
  "kpis",
  "people",
  "parking",
  "files",
  "items",
];

type LiveLayout = {
  wide: boolean;
  compactTimer: boolean;
  tabs: Panel[];
  left: Panel[];
  right: Panel[];
  /** On a phone, the panel that is shown in place of the notes. */
  covering: Panel | undefined;
  /** The keyboard is open for a field of that panel. */
  composerHidden: boolean;
  openPanel(name: PanelName): void;
  revealNotes(): void;
};

export function useLiveLayout(meeting: Meeting): LiveLayout {
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  const wide = useIsWide();
  const typing = useKeyboardOpen();
  const tight = useIsCramped() || typing;
  const showsChips = useStore(
    useDraft(meeting.id),
    ({ kind }) => kind === "item",
  );
  const { params } = useRoute<PageProps<"Live">["route"]>();
  const [open, setOpen] = useState(params.panel ?? "notes");

  const shown = panels.filter(({ appliesTo }) => appliesTo?.(meeting) ?? true);

  const stacked = [...shown].sort(
    (a, b) => STACK_ORDER.indexOf(a.name) - STACK_ORDER.indexOf(b.name),
  );
  const left =
    width < THREE_COLUMNS
      ? []
      : stacked.filter(({ column }) => column === "left");
  const covering = wide ? undefined : shown.find(({ name }) => name === open);
  return {
    wide,
    compactTimer:
      typing || height / textScale < (showsChips ? ROOMY_WITH_CHIPS : ROOMY),
    // On a small phone, the composer with a keyboard or large text leaves no room for them.
    tabs: wide || (tight && showsChips && !covering) ? [] : shown,
    left,
    right: wide ? stacked.filter((panel) => !left.includes(panel)) : [],
    covering,
    composerHidden: typing && covering !== undefined,
    openPanel: setOpen,
    revealNotes: () => setOpen("notes"),
  };
}
