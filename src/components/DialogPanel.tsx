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
  const cancelButton = (
    <Button title={dialog.cancelLabel ?? t("common.cancel")} variant="secondary" onPress={cancel} />
  );

  return (
    <BottomPanel onDismiss={cancel}>
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" aria-live="assertive">
          {dialog.title}
        </AppText>
        {dialog.message !== undefined && <AppText color="textMuted">{dialog.message}</AppText>}
      </View>
      {dialog.kind === "menu" ? (
        <>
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
          {cancelButton}
        </>
      ) : (
        <ButtonRow>
          {cancelButton}
          {dialog.choices.map(({ id, label, isDestructive }) => (
            <Button
              key={id}
              title={label}
              variant={isDestructive ? "danger" : "primary"}
              onPress={() => dialog.close(id)}
            />
          ))}
        </ButtonRow>
      )}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  texts: { gap: GAP.xs },
});
