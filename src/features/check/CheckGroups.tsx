import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "../../app/theme";
import { Card } from "../../components/Card";
import { ProgressStep } from "../../components/ProgressStep";
import { SectionHeading } from "../../components/SectionHeading";
import { selectSections, type CheckState } from "./state";

const MemoizedStep = memo(ProgressStep);

export function CheckGroups({ state }: { state: CheckState }): ReactNode {
  const { t } = useTranslation();
  return selectSections(state).map(({ group, rows }) => (
    <View key={group} style={styles.group}>
      <SectionHeading title={t(`check.group.${group}`)} />
      <Card style={styles.card}>
        {rows.map(({ id, title, detail, status }) => (
          <MemoizedStep key={id} title={title} detail={detail ?? t("check.testing")} status={status} />
        ))}
      </Card>
    </View>
  ));
}

const styles = StyleSheet.create({
  group: { gap: GAP.sm },
  card: { padding: GAP.lg, gap: GAP.md },
});
