import {
  CommonActions,
  type Route,
  useNavigation,
} from "@react-navigation/native";

/** Puts the minutes in place of the meeting's other screens, so that Back leads to the list. */
export function useShowMinutes(meetingId: string): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch((state) => {
      const kept = state.routes.filter(
        ({ params = {} }) =>
          !("meetingId" in params && params.meetingId === meetingId),
      );
      return CommonActions.reset({
        index: kept.length,
        routes: [
          ...kept,
          { name: "Minutes", params: { meetingId } },
        ] as Route<string>[],
      });
    });
}
