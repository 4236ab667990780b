import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RouteProps } from "../app/navigation/types";
import { EditorLoader } from "../components/form/EditorSheet";
import { CueForm } from "../features/cues/CueForm";
import { useCues } from "../features/cues/hooks";

export function CueEditorScreen({ route }: RouteProps<"CueEditor">): ReactNode {
  const { t } = useTranslation();
  const { cueId } = route.params;
  const title = t(cueId === undefined ? "cues.newTitle" : "cues.editorTitle");
  return (
    <EditorLoader title={title} query={useCues()}>
      {(cues) => (
        <CueForm
          title={title}
          cue={cues.find(({ id }) => id === cueId)}
          siblingNames={cues.filter(({ id }) => id !== cueId).map(({ name }) => name)}
        />
      )}
    </EditorLoader>
  );
}
