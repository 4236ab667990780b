import { screen, within } from "@testing-library/react-native";

export async function findOutputCard(kind: "stream" | "record") {
  return within(await screen.findByTestId(`${kind} card`));
}

export async function findProgramBar() {
  return within(await screen.findByTestId("program bar"));
}
