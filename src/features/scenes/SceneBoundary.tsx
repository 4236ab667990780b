import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StateMessage } from "../../components/StateMessage";
import { ObsPendingMessage } from "../connection/ObsPendingMessage";
import { useAreScenesLoaded, useHasScenes } from "./hooks";

/** Renders its children once OBS has a scene, and the loading, disconnected or empty state until then. */
export function SceneBoundary({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isLoaded = useAreScenesLoaded();
  const hasScenes = useHasScenes();
  if (!isLoaded) return <ObsPendingMessage loadingMessage={t("scenes.loading")} />;
  if (hasScenes) return children;
  return (
    <StateMessage icon="grid-outline" title={t("scenes.emptyTitle")} message={t("scenes.emptyMessage")} />
  );
}
