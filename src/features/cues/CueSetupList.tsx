import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { GAP } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ReorderableList } from "../../components/ReorderableList";
import type { ReorderableRowContent } from "../../components/ReorderableRow";
import { StateMessage } from "../../components/StateMessage";
import { useCueTargets } from "./hooks";
import { CUE_ICON_NAMES } from "./icons";
import { countMissingTargets } from "./targets";
import type { Cue } from "./types";

export function CueSetupList({ cues }: { cues: Cue[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reportFailure } = useServices();
  const { reorderCues } = useVenueSession().cues;
  const targets = useCueTargets();
  const addAction = {
    title: t("cues.add"),
    icon: "add",
    onPress: () => navigation.navigate("CueEditor", {}),
  } as const;

  function describeCue({ name, icon, steps }: Cue): ReorderableRowContent {
    const missingCount = countMissingTargets(steps, targets);
    return {
      icon: CUE_ICON_NAMES[icon],
      title: name,
      detail: t("cues.stepCount", { count: steps.length }),
      warning: missingCount > 0 ? t("cues.attentionCount", { count: missingCount }) : undefined,
    };
  }

  if (cues.length === 0) {
    return (
      <StateMessage
        icon="flash-outline"
        title={t("cues.emptyTitle")}
        message={t("cues.emptyMessage")}
        action={addAction}
      />
    );
  }
  return (
    <ReorderableList
      items={cues}
      describeItem={describeCue}
      onPressItem={({ id }) => navigation.navigate("CueEditor", { cueId: id })}
      onReorder={(reordered) => reorderCues(reordered).catch(() => reportFailure(t("common.saveFailed")))}
      footer={
        <View style={styles.footer}>
          <AppText variant="detail" color="textMuted" style={styles.hint}>
            {t("cues.listHint")}
          </AppText>
          <Button {...addAction} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: GAP.xl },
  hint: { paddingHorizontal: GAP.xs },
});
