import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent } from "../components/QueryContent";
import { SheetLayout } from "../components/SheetLayout";
import { useProjectors } from "../features/projectors/hooks";
import { NoProjectorsMessage } from "../features/projectors/NoProjectorsMessage";
import { ProjectorSetupList } from "../features/projectors/ProjectorSetupList";

export function ProjectorListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useProjectors();
  return (
    <SheetLayout title={t("tabs.Projectors")}>
      <QueryContent query={query}>
        {(projectors) =>
          projectors.length > 0 ? <ProjectorSetupList projectors={projectors} /> : <NoProjectorsMessage />
        }
      </QueryContent>
    </SheetLayout>
  );
}
