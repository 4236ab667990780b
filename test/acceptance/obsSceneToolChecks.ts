import { screen } from "@testing-library/react-native";
import { saveSceneVisibility } from "../../src/features/scenes/storage";
import { openVenue, press } from "../support/app";
import { expectKeypadUntilPin, openLockedVenue } from "../support/lock";
import { startOutputAtComputer } from "../support/streamingObs";
import { getProgramScene } from "../support/testObs";
import { openTool, waitForLabels, waitForTiles } from "../support/toolSheets";
import { getItemStates } from "../support/toolsObs";
import { waitUntil } from "../support/waitUntil";

function hideWide(database, profileId) {
  return saveSceneVisibility(database, profileId, "Wide", false);
}

async function getCollectionName(obs) {
  return (await obs.execute("GetSceneCollectionList")).currentSceneCollectionName;
}

/** Hidden scenes, sources and collections, against both the stand-in and real OBS. */
export function defineObsSceneToolChecks(startObs) {
  describe("hidden scenes", () => {
    test("a scene that is hidden behind the PIN leaves the grid", async () => {
      await openLockedVenue({ obs: await startObs() });
      await openTool("Hide scenes");
      await expectKeypadUntilPin();

      await press("Wide", "checkbox");
      await press("Done");

      await waitForTiles(["Scene Welcome, program", "Scene Sermon"]);
    });

    test("a hidden scene stays hidden when it is renamed", async () => {
      const { obs } = await openVenue({ obs: await startObs(), seed: hideWide });
      await waitForTiles(["Scene Welcome, program", "Scene Sermon"]);

      await obs.execute("SetSceneName", { sceneName: "Wide", newSceneName: "Helper" });
      await openTool("Hide scenes");

      expect(await screen.findByRole("checkbox", { name: "Helper" })).not.toBeChecked();
    });

    test("a hidden scene stays hidden after a switch to another collection and back", async () => {
      await openVenue({ obs: await startObs(), seed: hideWide });
      await openTool("Scene collection");

      for (const collectionName of ["Wedding", "Sunday"]) {
        await press(collectionName, "radio");
        await press("Switch");
        await screen.findByText(`Switched to ${collectionName}`);
      }
      await press("Done");

      await waitForTiles(["Scene Welcome, program", "Scene Sermon"]);
    });
  });

  describe("sources", () => {
    async function openSources() {
      const { obs } = await openVenue({ obs: await startObs() });
      await openTool("Sources");
      return obs;
    }

    test("the program scene's sources are listed top first, with each group's members", async () => {
      await openSources();

      await waitForLabels("switch", /^(?!Studio)/, [
        "Logo",
        "Lower third, Group",
        "Speaker, In Lower third",
        "Plate, In Lower third",
        "Camera",
      ]);
    });

    test("a source is hidden at once, and in OBS", async () => {
      const obs = await openSources();

      await press("Logo", "switch");

      expect(screen.getByRole("switch", { name: "Logo" })).not.toBeChecked();
      await waitUntil(async () => expect(await getItemStates(obs, "Welcome")).toMatchObject({ Logo: false }));
    });

    test("a group's member is hidden without touching the scene's item that has the same id", async () => {
      const obs = await openSources();

      await press(/^Speaker/, "switch");

      await waitUntil(async () =>
        expect(await getItemStates(obs, "Lower third", "GetGroupSceneItemList")).toMatchObject({
          Speaker: false,
        }),
      );
      expect(await getItemStates(obs, "Welcome")).toMatchObject({ "Lower third": true });
    });

    test("a group that is hidden at the computer marks its members", async () => {
      const obs = await openSources();
      await screen.findByRole("switch", { name: "Logo" });

      await obs.execute("SetSceneItemEnabled", {
        sceneName: "Welcome",
        sceneItemId: 2,
        sceneItemEnabled: false,
      });

      expect(
        await screen.findByRole("switch", { name: "Speaker, In Lower third, which is hidden" }),
      ).toBeChecked();
    });

    test("another scene's sources are listed without changing program", async () => {
      const obs = await openSources();

      await press(/choose another scene$/);
      await press("Wide");

      expect(await screen.findByRole("switch", { name: "Sermon, Scene" })).toBeChecked();
      expect(await getProgramScene(obs)).toBe("Welcome");
    });
  });

  describe("scene collections", () => {
    test("a switch needs the PIN and a confirmation, and then Control shows the new scenes", async () => {
      const { obs } = await openLockedVenue({ obs: await startObs() });
      await openTool("Scene collection");
      await expectKeypadUntilPin();

      await press("Wedding", "radio");
      expect(await getCollectionName(obs)).toBe("Sunday");
      await press("Switch");

      await screen.findByRole("radio", { name: "Wedding", checked: true });
      await press("Done");
      await waitForTiles(["Scene Aisle, program", "Scene Vows"]);
    });

    test("no other collection can be chosen during a recording", async () => {
      const { obs } = await openVenue({ obs: await startObs() });
      await startOutputAtComputer(obs, "Record");

      await openTool("Scene collection");

      await screen.findByText("Not while you are live");
      expect(screen.getByRole("radio", { name: "Wedding" })).toBeDisabled();
    });

    test("a recording that starts during the confirmation prevents the switch", async () => {
      const { obs } = await openVenue({ obs: await startObs() });
      await openTool("Scene collection");
      await press("Wedding", "radio");
      await startOutputAtComputer(obs, "Record");

      await press("Switch");

      await screen.findByText("Not switched: OBS is streaming or recording.");
      expect(await getCollectionName(obs)).toBe("Sunday");
    });
  });
}
