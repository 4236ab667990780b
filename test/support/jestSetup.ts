import { configure } from "@testing-library/react-native";
import { runCleanups } from "./cleanup";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Metro resolves this package's "react-native" field. Jest resolves "main", whose worklets predate Reanimated 3.
jest.mock("react-native-draggable-flatlist", () => jest.requireActual("react-native-draggable-flatlist/src"));

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // Real sockets update the app at any time, not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(runCleanups);
