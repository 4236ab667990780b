import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent } from "../components/QueryContent";
import { SheetLayout } from "../components/SheetLayout";
import { CueSetupList } from "../features/cues/CueSetupList";
import { useCues } from "../features/cues/hooks";

export function CueListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetLayout title={t("cues.title")}>
      <QueryContent query={useCues()}>{(cues) => <CueSetupList cues={cues} />}</QueryContent>
    </SheetLayout>
  );
}
