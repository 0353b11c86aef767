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

export function showError(message: string): void {
  Toast.show({
    type: "error",
    text1: message,
    props: {},
    visibilityTime: 8_000,
  });
}
