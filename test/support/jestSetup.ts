import { configure } from "@testing-library/react-native";
import { runCleanups } from "./cleanup";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // Real sockets update the app at any time, not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(runCleanups);
