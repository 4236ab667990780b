import { createVisibilityTable } from "../../shared/visibility/table";

export const inputVisibilityTable = createVisibilityTable("audio_visibility", "input_name");

export const { listHiddenNames: listHiddenInputNames, saveVisibility: saveInputVisibility } =
  inputVisibilityTable;
