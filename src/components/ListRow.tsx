import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GAP } from "../app/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconWell } from "./IconWell";
import { PressTarget } from "./PressTarget";
import { ToggleIndicator } from "./ToggleIndicator";

interface RowContentProps {
  title: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

function RowContent({ title, detail, icon, isDestructive, trailing }: RowContentProps): ReactNode {
  return (
    <>
      {icon && <IconWell name={icon} {...(isDestructive && { color: "danger", fill: "dangerFill" })} />}
      <View style={styles.texts}>
        <AppText isBold color={isDestructive ? "danger" : "text"}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
}

function getRowLabel({ title, detail }: RowContentProps): string {
  return detail === undefined ? title : `${title}, ${detail}`;
}

interface ListRowProps extends RowContentProps {
  /** Makes the row a button; its default `trailing` is then a chevron. */
  onPress?(): void;
  disabled?: boolean;
}

export function ListRow({ onPress, disabled, ...content }: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <PressTarget label={getRowLabel(content)} onPress={onPress} disabled={disabled} style={styles.row}>
      <RowContent trailing={<Icon name="chevron-forward" size={18} color="textMuted" />} {...content} />
    </PressTarget>
  );
}

interface ToggleRowProps extends Omit<RowContentProps, "trailing"> {
  role: "switch" | "checkbox" | "radio";
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  disabled?: boolean;
}

/** The whole row is the target. */
export function ToggleRow({ role, isChecked, onChange, disabled, ...content }: ToggleRowProps): ReactNode {
  return (
    <PressTarget
      role={role}
      label={getRowLabel(content)}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      disabled={disabled}
      style={styles.row}
    >
      <RowContent {...content} trailing={<ToggleIndicator role={role} isChecked={isChecked} />} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
