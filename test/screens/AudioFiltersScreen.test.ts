import { screen, waitFor } from "@testing-library/react-native";
import { openVenue, press } from "../support/app";
import { addAudioInputs, createFilter, getFilterStates } from "../support/audio";
import { startTestObs } from "../support/testObs";
import { waitUntil } from "../support/waitUntil";

const sourceName = "Pulpit Mic";

async function openFilters() {
  const obs = await addAudioInputs(await startTestObs());
  for (const filterName of ["Trim", "Boost"]) await createFilter(obs, sourceName, filterName);
  await openVenue({ obs, tab: "Audio" });
  await press("Pulpit Mic, 2 filters");
  await waitForFilters(["Trim", "Boost"]);
  return obs;
}

function waitForFilters(expectedNames) {
  return waitFor(() => {
    const rows = screen.getAllByRole("switch", { name: /, Raises or lowers the level$/ });
    expect(rows.map((row) => row.props.accessibilityLabel.split(",")[0])).toEqual(expectedNames);
  });
}

test.each([
  ["CreateSourceFilter", { filterName: "Pad", filterKind: "gain_filter" }, ["Trim", "Boost", "Pad"]],
  ["RemoveSourceFilter", { filterName: "Trim" }, ["Boost"]],
  ["SetSourceFilterName", { filterName: "Trim", newFilterName: "Pad" }, ["Pad", "Boost"]],
  ["SetSourceFilterIndex", { filterName: "Boost", filterIndex: 0 }, ["Boost", "Trim"]],
])("the list follows %s on the computer", async (requestType, requestData, expectedNames) => {
  const obs = await openFilters();

  await obs.execute(requestType, { sourceName, ...requestData });

  await waitForFilters(expectedNames);
});

test("a switch follows a toggle on the computer", async () => {
  const obs = await openFilters();

  await obs.execute("SetSourceFilterEnabled", { sourceName, filterName: "Trim", filterEnabled: false });

  expect(await screen.findByRole("switch", { name: /^Trim/, checked: false })).toBeOnTheScreen();
});

test("the sheet keeps working after its source is renamed", async () => {
  const obs = await openFilters();

  await obs.execute("SetInputName", { inputName: sourceName, newInputName: "Lectern" });
  await screen.findByText("Lectern");
  await press(/^Boost/, "switch");

  await waitUntil(async () =>
    expect(await getFilterStates(obs, "Lectern")).toEqual([
      ["Trim", true],
      ["Boost", false],
    ]),
  );
});

test("the sheet says so when its source is removed", async () => {
  const obs = await openFilters();

  await obs.execute("RemoveInput", { inputName: sourceName });

  expect(await screen.findByText("This source is gone")).toBeOnTheScreen();
});
