import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { GAP } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { Callout } from "../../components/Callout";
import { Card } from "../../components/Card";
import { RowGroup } from "../../components/RowGroup";
import { ScrollContent } from "../../components/ScrollContent";
import { StateMessage } from "../../components/StateMessage";
import { ObsPendingMessage } from "../connection/ObsPendingMessage";
import { FilterRow } from "./FilterRow";
import { useAudioState, useIsAudioReady } from "./hooks";
import { InputMeter } from "./InputMeter";
import { selectFilters } from "./state";
import { VolumeReadout } from "./VolumeFader";

/** Returns the name that an input has now, after any rename in OBS. */
function useCurrentInputName(initialName: string): string {
  const { obs } = useVenueSession();
  const [currentName, setCurrentName] = useState(initialName);
  useEffect(
    () =>
      obs.onEvent("InputNameChanged", ({ oldInputName, inputName }) =>
        setCurrentName((name) => (name === oldInputName ? inputName : name)),
      ),
    [obs],
  );
  return currentName;
}

export function FilterList({ initialInputName }: { initialInputName: string }): ReactNode {
  const { t } = useTranslation();
  const inputName = useCurrentInputName(initialInputName);
  const isReady = useIsAudioReady();
  const hasInput = useAudioState((state) => Boolean(state.inputs?.has(inputName)));
  const filters = useAudioState((state) => selectFilters(state, inputName));

  if (!hasInput && !isReady) return <ObsPendingMessage loadingMessage={t("audio.loading")} />;
  if (filters.length === 0) {
    const reason = hasInput ? "empty" : "removed";
    return (
      <StateMessage
        icon={hasInput ? "options-outline" : "mic-off-outline"}
        title={t(`audio.filters.${reason}Title`)}
        message={t(`audio.filters.${reason}Message`, { name: inputName })}
      />
    );
  }
  return (
    <ScrollContent>
      <Card style={styles.input}>
        <InputMeter inputName={inputName}>
          <AppText variant="title" style={styles.name}>
            {inputName}
          </AppText>
          <VolumeReadout inputName={inputName} />
        </InputMeter>
      </Card>
      <RowGroup footnote={t("audio.filters.footnote")}>
        {filters.map((filter) => (
          <FilterRow key={filter.name} inputName={inputName} filter={filter} />
        ))}
      </RowGroup>
      {!isReady && <Callout tone="warning" icon="warning" title={t("audio.filters.unavailable")} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  input: { padding: 14, paddingBottom: GAP.lg },
  name: { flex: 1 },
});
