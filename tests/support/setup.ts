import AsyncStorage from "@react-native-async-storage/async-storage";
import * as fc from "fast-check";
import { phone as mockPhone, resetPhone } from "./phone";
import { openSqlite as mockOpenSqlite } from "./sqlite";

fc.configureGlobal({ seed: 20270106 });

jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: async () => (mockPhone.sqlite ??= await mockOpenSqlite()),
}));
jest.mock("expo-file-system", () => jest.requireActual("./standIns/fileSystem"));
jest.mock("expo-image-picker", () => jest.requireActual("./standIns/images").picker);
jest.mock("expo-image-manipulator", () => jest.requireActual("./standIns/images").manipulator);
jest.mock("expo-location", () => ({
  Accuracy: { Highest: 5 },
  PermissionStatus: { GRANTED: "granted" },
  hasServicesEnabledAsync: async () => mockPhone.locationOn,
  requestForegroundPermissionsAsync: async () => ({
    status: mockPhone.locationGranted ? "granted" : "denied",
  }),
  getCurrentPositionAsync: jest.fn(() => mockPhone.locate()),
}));
jest.mock("expo-mail-composer", () => ({
  isAvailableAsync: async () => mockPhone.hasMailAccount,
  async composeAsync(mail) {
    mockPhone.mails.push(mail);
    // As Android answers, even when the user cancels.
    return { status: "sent" };
  },
}));
jest.mock("expo-sharing", () => ({ shareAsync: async (uri) => void mockPhone.shared.push(uri) }));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ decimalSeparator: mockPhone.decimalSeparator }],
}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Light: "light" },
  impactAsync: jest.fn(async () => {}),
}));
jest.mock("expo-image", () => ({ Image: "Image" }));
jest.mock("@expo/vector-icons/Ionicons", () => {
  const { createElement } = jest.requireActual("react");
  const { glyphMap } = jest.requireActual("@expo/vector-icons/Ionicons").default;
  return Object.assign((props) => createElement("Text", props), { glyphMap });
});
jest.mock("react-native-webview", () => {
  const { Component, createElement } = jest.requireActual("react");
  class WebView extends Component {
    static scripts: string[] = [];
    injectJavaScript = (script: string) => WebView.scripts.push(script);
    render = () => createElement("WebView", this.props);
  }
  return { WebView };
});
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

beforeEach(async () => {
  resetPhone();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.useRealTimers();
});
