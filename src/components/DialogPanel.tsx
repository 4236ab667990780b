import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "../app/theme";
import type { OpenDialog } from "../shared/dialogs";
import { AppText } from "./AppText";
import { BottomPanel } from "./BottomPanel";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { ListRow } from "./ListRow";
import { RowGroup } from "./RowGroup";

export function DialogPanel({ dialog }: { dialog: OpenDialog }): ReactNode {
  const { t } = useTranslation();
  const cancel = (): void => dialog.close(null);
  const isMenu = dialog.kind === "menu";
  const buttons = (
    <ButtonRow>
      <Button title={dialog.cancelLabel ?? t("common.cancel")} variant="secondary" onPress={cancel} />
      {!isMenu &&
        dialog.choices.map(({ id, label, isDestructive }) => (
          <Button
            key={id}
            title={label}
            variant={isDestructive ? "danger" : "primary"}
            onPress={() => dialog.close(id)}
          />
        ))}
    </ButtonRow>
  );

  return (
    <BottomPanel onDismiss={cancel} footer={buttons}>
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" aria-live="assertive">
          {dialog.title}
        </AppText>
        {dialog.message !== undefined && <AppText color="textMuted">{dialog.message}</AppText>}
      </View>
      {isMenu && (
        <RowGroup>
          {dialog.choices.map(({ id, label, icon, isDestructive }) => (
            <ListRow
              key={id}
              title={label}
              icon={icon}
              isDestructive={isDestructive}
              trailing={null}
              onPress={() => dialog.close(id)}
            />
          ))}
        </RowGroup>
      )}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  texts: { gap: GAP.xs },
});
