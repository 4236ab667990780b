import { screen, waitFor } from "@testing-library/react-native";
import { openVenue, press } from "./app";

export async function openTool(title: string) {
  await press("Tools");
  await press(title);
}

export async function openOutputTools(obs) {
  const venue = await openVenue({ obs, tab: "Output" });
  await press(/^More outputs/);
  return venue;
}

export async function waitForLabels(role: string, name: RegExp, expectedLabels: string[]) {
  await waitFor(() => {
    const controls = screen.queryAllByRole(role, { name });
    expect(controls.map((control) => control.props.accessibilityLabel)).toEqual(expectedLabels);
  });
}

export function waitForTiles(expectedLabels: string[]) {
  return waitForLabels("button", /^Scene /, expectedLabels);
}
