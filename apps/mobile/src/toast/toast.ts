import Toast from "react-native-toast-message";

export type ToastAction = { label: string; onPress(): unknown };

export function showNotice(message: string, action?: ToastAction): void {
  Toast.show({
    type: "notice",
    text1: message,
    props: { action },
    visibilityTime: action ? 8_000 : 3_500,
  });
}

const TIME_TO_NOTICE = 300;
const errorOutlets = new Set<(message: string) => void>();

/** Errors go to `show` until the result is called. One that came too late to be seen is then shown again. */
export function divertErrors(show: (message: string) => void): () => void {
  let unseen: string | undefined;
  function outlet(message: string): void {
    show(message);
    unseen = message;
    setTimeout(() => {
      unseen = undefined;
    }, TIME_TO_NOTICE);
  }
  errorOutlets.add(outlet);
  return () => {
    errorOutlets.delete(outlet);
    if (unseen) showError(unseen);
  };
}

export function showError(message: string): void {
  const outlet = [...errorOutlets].at(-1) ?? toastError;
  outlet(message);
}

function toastError(message: string): void {
  Toast.show({
    type: "error",
    text1: message,
    props: {},
    visibilityTime: 8_000,
  });
}
