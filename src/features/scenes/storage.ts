import { createVisibilityTable } from "../../shared/visibility/table";

export const sceneVisibilityTable = createVisibilityTable("scene_visibility", "scene_name");

export const { listHiddenNames: listHiddenSceneNames, saveVisibility: saveSceneVisibility } =
  sceneVisibilityTable;
