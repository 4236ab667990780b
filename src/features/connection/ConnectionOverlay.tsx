import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { AppText } from "../../components/AppText";
import { BottomPanel } from "../../components/BottomPanel";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { Callout } from "../../components/Callout";
import { HeaderTextButton } from "../../components/HeaderBar";
import { ProgressStep, type StepStatus } from "../../components/ProgressStep";
import { useFontScale } from "../../components/useFontScale";
import { GAP, TALL_LAYOUT_MIN_HEIGHT } from "../../app/theme";
import type { ConnectStage } from "../../protocols/obs/client";
import { formatAddress } from "../../shared/validation/address";
import { useOpenProfile } from "../profiles/hooks";
import { useConnectionState } from "./hooks";
import type { ConnectionState } from "./state";

const STAGES: ConnectStage[] = ["socket", "handshake", "authenticating"];

function getStepStatus(state: ConnectionState, stage: ConnectStage): StepStatus {
  if (state.status === "connected" || STAGES.indexOf(stage) < STAGES.indexOf(state.stage)) return "done";
  if (stage !== state.stage) return "waiting";
  return state.status === "failed" ? "failed" : "running";
}

interface ConnectionOverlayProps {
  onCancel(): void;
  onEditProfile(profileId: string): void;
  onContinue(): void;
}

export function ConnectionOverlay({
  onCancel,
  onEditProfile,
  onContinue,
}: ConnectionOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { localNetworkPermission } = useServices().platform;
  const { obs } = useVenueSession();
  const profile = useOpenProfile();
  const state = useConnectionState((current) => current);
  const { failure } = state;
  // In landscape or with large text, the steps would push the actions of a failure out of view.
  const hasRoom = useWindowDimensions().height / useFontScale() >= TALL_LAYOUT_MIN_HEIGHT;
  const areStepsVisible = hasRoom || !failure;

  return (
    <BottomPanel onDismiss={onCancel}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="display" role="heading">
            {profile.name}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {formatAddress(profile)}
          </AppText>
        </View>
        <HeaderTextButton title={t("common.cancel")} onPress={onCancel} />
      </View>
      {areStepsVisible && (
        <View style={styles.steps}>
          {STAGES.map((stage) => (
            <ProgressStep
              key={stage}
              title={t(`connection.stage.${stage}`)}
              status={getStepStatus(state, stage)}
            />
          ))}
        </View>
      )}
      {failure && (
        <>
          <Callout
            tone="danger"
            title={t(`connection.failure.${failure}`)}
            message={t(`connection.help.${failure}`)}
          />
          <ButtonRow>
            <Button
              title={t("connection.editProfile")}
              variant="secondary"
              onPress={() => onEditProfile(profile.id)}
            />
            <Button title={t("common.retry")} onPress={obs.retry} />
          </ButtonRow>
        </>
      )}
      <View>
        {/* On iOS a denied local-network permission is indistinguishable from an unreachable host. */}
        {failure === "unreachable" && Platform.OS === "ios" && (
          <Button
            title={t("connection.openSystemSettings")}
            variant="plain"
            onPress={() => void localNetworkPermission.openSystemSettings()}
          />
        )}
        <Button title={t("connection.continueWithoutObs")} variant="plain" onPress={onContinue} />
      </View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start", marginRight: -GAP.md },
  titles: { flex: 1 },
  steps: { gap: GAP.md },
});
