import BottomSheet from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { Overlay } from "./Overlay";

const FULL_HEIGHT = ["100%"];

type Props = { label: string; onClose(): void; children: ReactNode };

function Handle(): ReactNode {
  return (
    <View className="items-center rounded-t-[24px] border-x border-t border-line bg-background py-2">
      <View className="h-1 w-9 rounded-full bg-edge" />
    </View>
  );
}

/** Rises from the bottom, and is open for as long as it is rendered. */
export function Sheet({ label, onClose, children }: Props): ReactNode {
  return (
    <Overlay
      label={label}
      onClose={onClose}
      toBottomEdge
      className="items-center justify-end pt-12"
    >
      {/* Android's modal is outside the app's own gesture root. */}
      <GestureHandlerRootView
        style={{ flex: 1, width: "100%", maxWidth: 600, maxHeight: 900 }}
      >
        <BottomSheet
          // Unclipped, since a browser would scroll a clipping box to follow the focus.
          detached
          snapPoints={FULL_HEIGHT}
          enableDynamicSizing={false}
          enableOverDrag={false}
          enablePanDownToClose
          onClose={onClose}
          handleComponent={Handle}
          backgroundComponent={null}
          // Otherwise a screen reader takes the whole sheet for one slider.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <View
            // Takes the first focus, which would go to the main button while the rest loads.
            tabIndex={-1}
            className="flex-1 border-x border-line bg-background"
          >
            {children}
          </View>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}
