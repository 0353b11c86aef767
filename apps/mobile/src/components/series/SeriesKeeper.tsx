import type { RecordReader } from "@minutewell/domain/record/recordReader";
import {
  readCurrentSeries,
  readRunOutSeries,
} from "@minutewell/domain/series/currentSeries";
import { generateOccurrences } from "@minutewell/domain/series/generateOccurrences";
import { readUnbegun } from "@minutewell/domain/series/occurrence";
import { readStanding } from "@minutewell/domain/series/standing";
import { SECOND } from "@minutewell/domain/time/duration";
import { useMutation } from "@tanstack/react-query";
import { Mutex } from "async-mutex";
import { type ReactNode, useEffect } from "react";

import { useFormats } from "../../contexts/FormatsContext";
import { useElapsed } from "../../hooks/useElapsed";
import { useRecords } from "../../hooks/useRecords";
import { useShowFailure } from "../../hooks/useShowFailure";
import { useMayGenerate } from "../../session/useSyncStatus";
import { useWorkspace } from "../../session/WorkspaceContext";

const LAUNCH = 5 * SECOND;

// One series is read at a time, so that a screen never waits behind them all.
const outlineReads = new Mutex();

/** Keeps the coming occurrences of every series generated for as long as it is rendered. */
export function SeriesKeeper(): ReactNode {
  const { today } = useFormats();
  const mayGenerate = useMayGenerate();
  const { clock } = useWorkspace();
  // A series that has meetings to show can wait until the launch is over.
  const launching = !useElapsed(LAUNCH);
  const read = launching ? readRunOutSeries : readCurrentSeries;
  const { data: ids } = useRecords(
    ["keptSeries", today, launching],
    async (reader) => (await read(reader, clock.now())).map(({ id }) => id),
  );
  if (!mayGenerate) return null;
  return ids?.map((id) => <Generator key={`${id} ${today}`} seriesId={id} />);
}

function Generator({ seriesId }: { seriesId: string }): null {
  const { replica, clock } = useWorkspace();
  const { data: outline } = useRecords(["seriesOutline", seriesId], (reader) =>
    outlineReads.runExclusive(() => readOutline(reader, seriesId, clock.now())),
  );
  const onError = useShowFailure();
  const { mutate: generate } = useMutation({
    mutationFn: () =>
      replica.edit((editor) => generateOccurrences(editor, seriesId)),
    networkMode: "always",
    // One at a time, so that a user's edit never queues behind them all.
    scope: { id: "generateOccurrences" },
  });

  useEffect(() => {
    // Given here, it stays silent about work that a sign-out cut short.
    if (outline) generate(undefined, { onError });
  }, [outline, generate, onError]);
  return null;
}

/** What generation depends on. A running timer leaves it as it is. */
async function readOutline(
  reader: RecordReader,
  seriesId: string,
  now: number,
): Promise<unknown[]> {
  const series = await reader.get("series", seriesId);
  const { invitees, topics } = await readStanding(reader, seriesId);
  const waiting = await readUnbegun(reader, seriesId, now);
  return [
    series?.generated?.revision,
    ...[...invitees, ...topics, ...waiting].map(({ id }) => id),
  ];
}
