import type { Network } from "@minutewell/ports/network";
import NetInfo from "@react-native-community/netinfo";
import { fetch } from "expo/fetch";

export function createNetwork(): Network {
  // Left alone, netinfo keeps asking a Google server whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange(listener) {
      let previous: string | undefined;
      return NetInfo.addEventListener(({ isConnected, type }) => {
        const connection = `${isConnected} ${type}`;
        if (previous !== undefined && previous !== connection) listener();
        previous = connection;
      });
    },
    stream: (url, request) => fetch(url, request),
  };
}
