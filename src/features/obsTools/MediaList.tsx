import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { GAP } from "../../app/theme";
import { StateMessage } from "../../components/StateMessage";
import { MediaCard } from "./MediaCard";
import { ResourceContent } from "./ResourceContent";

export function MediaList(): ReactNode {
  const { t } = useTranslation();
  return (
    <ResourceContent
      resource={useVenueSession().obsTools.media}
      emptyMessage={
        <StateMessage
          icon="play-circle-outline"
          title={t("obsTools.media.emptyTitle")}
          message={t("obsTools.media.emptyMessage")}
        />
      }
    >
      {(inputs, isDisabled) => (
        <View style={styles.list}>
          {inputs.map((input) => (
            <MediaCard key={input.name} {...input} isDisabled={isDisabled} />
          ))}
        </View>
      )}
    </ResourceContent>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAP.md },
});
