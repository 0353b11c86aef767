import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import { clsx } from "clsx";
import { type ReactNode, useRef, useState } from "react";
import { Keyboard, View } from "react-native";

import { useBottomInset } from "../../hooks/useBottomInset";
import { Composer, type ComposerHandle } from "../composer/Composer";
import { ComposerDock } from "../composer/ComposerDock";
import { EndSheet } from "../minutes/EndSheet";
import { NoteDialogs } from "../notes/NoteDialogs";
import { TimerCard } from "../timer/TimerCard";
import { EndedBanner, ForgottenBanner } from "./LiveBanners";
import { LiveHeader } from "./LiveHeader";
import { NotesPanel } from "./NotesPanel";
import { PanelColumn } from "./PanelColumn";
import { PanelTabs } from "./PanelTabs";
import { Shortcuts } from "./Shortcuts";
import { useLiveLayout } from "./useLiveLayout";

export function LiveMeeting({
  position,
}: {
  position: TimerPosition;
}): ReactNode {
  const { meeting, topics } = position;
  const layout = useLiveLayout(meeting);
  const { wide, left, right, covering } = layout;
  const bottom = useBottomInset();
  const composer = useRef<ComposerHandle>(null);
  const [ending, setEnding] = useState(false);

  function askToEnd(): void {
    Keyboard.dismiss();
    setEnding(true);
  }

  return (
    <NoteDialogs topics={topics}>
      <View className="flex-1 bg-background">
        <LiveHeader meeting={meeting} onEnd={askToEnd}>
          <Shortcuts position={position} composer={composer} onEnd={askToEnd} />
        </LiveHeader>
        <View
          className="flex-1 flex-row"
          style={{ marginBottom: wide ? bottom : 0 }}
        >
          {left.length > 0 && (
            <PanelColumn place="left" panels={left} position={position} />
          )}
          <View className="flex-1">
            <View
              className={clsx(
                "gap-2 px-4",
                wide ? "pb-3" : layout.tabs.length === 0 && "pb-1",
              )}
            >
              {meeting.status === "live" ? (
                <>
                  <ForgottenBanner position={position} onEnd={askToEnd} />
                  <TimerCard
                    position={position}
                    compact={layout.compactTimer}
                  />
                </>
              ) : (
                <EndedBanner meetingId={meeting.id} />
              )}
            </View>
            {layout.tabs.length > 0 && (
              <PanelTabs
                meeting={meeting}
                panels={layout.tabs}
                open={covering?.name ?? "notes"}
                onOpen={layout.openPanel}
              />
            )}
            {covering ? (
              <PanelColumn
                key={covering.name}
                place="main"
                panels={[covering]}
                position={position}
              />
            ) : (
              <View className="flex-1">
                <NotesPanel meeting={meeting} position={position} />
              </View>
            )}
            <ComposerDock
              style={{
                display: layout.composerHidden ? "none" : "flex",
                paddingBottom: wide ? 0 : bottom,
              }}
            >
              <Composer
                ref={composer}
                meeting={meeting}
                topics={topics}
                currentTopicId={position.timer.topicId}
                onFocus={layout.revealNotes}
              />
            </ComposerDock>
          </View>
          {right.length > 0 && (
            <PanelColumn place="right" panels={right} position={position} />
          )}
        </View>
      </View>
      {ending && (
        <EndSheet
          position={position}
          onShowKpis={() => layout.openPanel("kpis")}
          onClose={() => setEnding(false)}
        />
      )}
    </NoteDialogs>
  );
}
