import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StateMessage } from "../../components/StateMessage";
import { ObsPendingMessage } from "../connection/ObsPendingMessage";
import { useAudioState } from "./hooks";
import { selectIsLoaded } from "./state";

/** Renders its children once OBS has an audio input, and the loading, disconnected or empty state until then. */
export function AudioInputBoundary({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isLoaded = useAudioState(selectIsLoaded);
  const hasInputs = useAudioState((state) => Boolean(state.inputs?.size));
  if (!isLoaded) return <ObsPendingMessage loadingMessage={t("audio.loading")} />;
  if (hasInputs) return children;
  return <StateMessage icon="mic-outline" title={t("audio.emptyTitle")} message={t("audio.emptyMessage")} />;
}
