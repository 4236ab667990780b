import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RouteProps } from "../app/navigation/types";
import { EditorLoader } from "../components/form/EditorSheet";
import { useProfileEditorData } from "../features/profiles/hooks";
import { ProfileForm } from "../features/profiles/ProfileForm";
import { SetupShortcuts } from "../features/profiles/SetupShortcuts";

export function ProfileEditorScreen({ route }: RouteProps<"ProfileEditor">): ReactNode {
  const { t } = useTranslation();
  const { profileId, section, discoveredHost } = route.params;
  const title = t(profileId === undefined ? "profiles.newTitle" : "profiles.editTitle");
  return (
    <EditorLoader title={title} query={useProfileEditorData(profileId)}>
      {(data) => (
        <ProfileForm
          title={title}
          section={section}
          discoveredHost={discoveredHost}
          header={profileId === undefined && <SetupShortcuts />}
          {...data}
        />
      )}
    </EditorLoader>
  );
}
