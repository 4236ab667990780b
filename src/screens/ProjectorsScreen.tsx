import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../components/IconButton";
import { QueryContent } from "../components/QueryContent";
import { useProjectorPolling, useProjectors } from "../features/projectors/hooks";
import { NoProjectorsMessage } from "../features/projectors/NoProjectorsMessage";
import { ProjectorPanel } from "../features/projectors/ProjectorPanel";
import { VenueTabLayout } from "./VenueTabLayout";

export function ProjectorsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useProjectors();
  useProjectorPolling();
  return (
    <VenueTabLayout
      title={t("tabs.Projectors")}
      headerAction={
        <IconButton
          icon="add"
          size={28}
          label={t("projectors.add")}
          onPress={() => navigation.navigate("ProjectorEditor", {})}
        />
      }
    >
      <QueryContent query={query}>
        {(projectors) =>
          projectors.length > 0 ? <ProjectorPanel projectors={projectors} /> : <NoProjectorsMessage />
        }
      </QueryContent>
    </VenueTabLayout>
  );
}
