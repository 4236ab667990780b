import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RouteProps } from "../app/navigation/types";
import { EditorLoader } from "../components/form/EditorSheet";
import { useProjectorEditorData } from "../features/projectors/hooks";
import { ProjectorForm } from "../features/projectors/ProjectorForm";

export function ProjectorEditorScreen({ route }: RouteProps<"ProjectorEditor">): ReactNode {
  const { t } = useTranslation();
  const title = t("projectors.editorTitle");
  return (
    <EditorLoader title={title} query={useProjectorEditorData(route.params.projectorId)}>
      {(data) => <ProjectorForm title={title} {...data} />}
    </EditorLoader>
  );
}
