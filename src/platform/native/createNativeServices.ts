import Clipboard from "@react-native-clipboard/clipboard";
import NetInfo from "@react-native-community/netinfo";
import { getLocales } from "react-native-localize";
import { createMMKV } from "react-native-mmkv";
import { fromByteArray, toByteArray } from "react-native-quick-base64";
import { serverUrl } from "../../../app.json";
import { version } from "../../../package.json";
import type { Services } from "../services";
import { files } from "./files";
import { keychain } from "./keychain";
import { pickers } from "./pickers";
import { shareSheet } from "./shareSheet";
import { openSqlConnections } from "./sqlite";
import { createSystem } from "./system";
import { transfer } from "./transfer";
import { views } from "./views";

export function createNativeServices(): Services {
  // The default probe requests a Google address, and the app contacts no third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const storage = createMMKV();
  const clock = { now: () => Date.now() };
  const locale = {
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  };

  return {
    openSqlConnections,
    storage,
    keychain,
    files,
    transfer,
    pickers,
    shareSheet,
    clipboard: {
      getText: () => Clipboard.getString(),
      setText: text => Clipboard.setString(text),
    },
    connectivity: {
      // `isConnected` is null while unknown, and a request is then worth trying.
      subscribe: listener =>
        NetInfo.addEventListener(state =>
          listener(state.isConnected !== false),
        ),
    },
    clock,
    locale,
    base64: { encode: fromByteArray, decode: toByteArray },
    fetch,
    createWebSocket: url => new WebSocket(url),
    system: createSystem({ files, storage, clock, locale }),
    views,
    build: {
      appVersion: version,
      defaultServerUrl: serverUrl || undefined,
      isHttpAllowed: __DEV__,
    },
  };
}
