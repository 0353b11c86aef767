import type { ReactNode } from "react";
import { View } from "react-native";

import { useSyncStatus } from "../../session/useSyncStatus";
import { Text } from "../common/Text";
import { useTransferLabel } from "./useTransferLabel";

/** Progress of a first sync, or of an upload of the device's records. */
export function TransferBar(): ReactNode {
  const label = useTransferLabel();
  const percent =
    useSyncStatus(
      ({ done, total }) => total && Math.floor((100 * done) / total),
    ) ?? 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="bg-accent-tint"
    >
      <Text
        variant="caption"
        tone="accent"
        tabular
        className="px-3.5 py-1.5 text-center"
      >
        {percent > 0 ? `${label} · ${percent}%` : label}
      </Text>
      <View className="h-0.5 bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
