import { cleanupAsync, configure } from "@testing-library/react-native/pure";
import { setUpTests } from "react-native-reanimated";

setUpTests();
configure({ asyncUtilTimeout: 20_000 });
// The library's own clean-up waits a turn first, in which the app's timers would still fire.
afterEach(cleanupAsync);

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// Reanimated and the sheet look for a scroller's native view, and Jest has none.
const NO_NATIVE_VIEW = /animatedRef is not initialized|scrollable node handle/;
const { warn } = console;
console.warn = (...parts) => {
  if (!NO_NATIVE_VIEW.test(parts[0])) warn(...parts);
};
