import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SceneGrid } from "../features/scenes/SceneGrid";
import { SceneGridHeader } from "../features/scenes/SceneGridHeader";
import { StudioModeToggle } from "../features/scenes/StudioModeToggle";
import { TransitionBar } from "../features/scenes/TransitionBar";
import { VenueTabLayout } from "./VenueTabLayout";

export function ControlScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <VenueTabLayout title={t("tabs.Control")} headerAction={<StudioModeToggle />}>
      <SceneGrid header={<SceneGridHeader />} />
      <TransitionBar />
    </VenueTabLayout>
  );
}
