import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "../../app/theme";
import { Card } from "../../components/Card";
import { ProgressStep } from "../../components/ProgressStep";
import { SectionHeading } from "../../components/SectionHeading";
import { CHECK_GROUPS, type CheckRow } from "./state";

const MemoizedStep = memo(ProgressStep);

/** One card for each group that has rows. */
export function CheckGroups({ rows }: { rows: readonly CheckRow[] }): ReactNode {
  const { t } = useTranslation();
  return CHECK_GROUPS.map((group) => {
    const groupRows = rows.filter((row) => row.group === group);
    if (groupRows.length === 0) return null;
    return (
      <View key={group} style={styles.group}>
        <SectionHeading title={t(`check.group.${group}`)} />
        <Card style={styles.card}>
          {groupRows.map(({ id, title, detail, status }) => (
            <MemoizedStep key={id} title={title} detail={detail ?? t("check.testing")} status={status} />
          ))}
        </Card>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  group: { gap: GAP.sm },
  card: { padding: GAP.lg, gap: GAP.md },
});
