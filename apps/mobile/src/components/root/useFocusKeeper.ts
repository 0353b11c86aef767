/** A phone's screen reader finds its way to a new screen by itself. */
export function useFocusKeeper(): void {}
