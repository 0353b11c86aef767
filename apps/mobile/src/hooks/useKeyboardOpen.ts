import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

// Only iOS announces the keyboard before it moves.
const WHEN = Platform.OS === "ios" ? "Will" : "Did";

export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(Keyboard.isVisible());
  useEffect(() => {
    const shown = Keyboard.addListener(`keyboard${WHEN}Show`, () =>
      setOpen(true),
    );
    const hidden = Keyboard.addListener(`keyboard${WHEN}Hide`, () =>
      setOpen(false),
    );
    return () => {
      shown.remove();
      hidden.remove();
    };
  }, []);
  return open;
}
