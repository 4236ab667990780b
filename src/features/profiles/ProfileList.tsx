import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CORNER, GAP, MAX_CONTENT_WIDTH, usePalette } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { StateMessage } from "../../components/StateMessage";
import { useOpenVenue } from "../connection/useOpenVenue";
import { ProfileRow } from "./ProfileRow";
import type { Profile } from "./types";
import { useProfileMenu } from "./useProfileMenu";

const ADD_BUTTON_SIZE = 58;

export function ProfileList({ profiles }: { profiles: Profile[] }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom, right } = useSafeAreaInsets();
  const navigation = useNavigation();
  const openVenue = useOpenVenue();
  const showMenu = useProfileMenu();
  const addProfile = (): void => navigation.navigate("ProfileEditor", {});

  if (profiles.length === 0) {
    return (
      <StateMessage
        icon="radio-outline"
        title={t("profiles.emptyTitle")}
        message={t("profiles.emptyMessage")}
        action={{ title: t("profiles.addFirst"), icon: "add", onPress: addProfile }}
      >
        <Button
          variant="secondary"
          icon="wifi"
          title={t("discovery.find")}
          onPress={() => navigation.navigate("Discovery")}
        />
        <AppText variant="detail" color="textMuted" style={styles.hint}>
          {t("discovery.cameraHint")}
        </AppText>
        <Button
          variant="plain"
          title={t("sharing.pasteLink")}
          onPress={() => navigation.navigate("LinkReview", {})}
        />
      </StateMessage>
    );
  }
  return (
    <>
      <FlatList
        data={profiles}
        renderItem={({ item }) => (
          <ProfileRow
            profile={item}
            onOpen={() => void openVenue(item.id)}
            onShowMenu={() => void showMenu(item)}
          />
        )}
        contentContainerStyle={[styles.list, { paddingBottom: bottom + ADD_BUTTON_SIZE + 2 * GAP.xl }]}
      />
      <IconButton
        icon="add"
        size={30}
        color="onAccent"
        label={t("profiles.add")}
        onPress={addProfile}
        style={[
          styles.add,
          {
            bottom: bottom + GAP.xl,
            right: right + GAP.xl,
            backgroundColor: palette.accent,
            boxShadow: `0 4px 12px ${palette.shadow}`,
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    paddingHorizontal: GAP.lg,
    paddingTop: GAP.md,
    gap: GAP.md,
  },
  hint: { textAlign: "center", marginTop: GAP.sm, paddingHorizontal: GAP.lg },
  add: {
    position: "absolute",
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: CORNER.round,
  },
});
