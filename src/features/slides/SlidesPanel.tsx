import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Callout } from "../../components/Callout";
import { LoadingMessage } from "../../components/StateMessage";
import { useHasNetwork } from "../connection/hooks";
import { useOpenSlideSetup, useSlideAddress, useSlideState, useSlideUpdates } from "./hooks";
import { LiveItemHeading } from "./LiveItemHeading";
import { SlideControls } from "./SlideControls";
import { SlideFailureNotice } from "./SlideFailureNotice";
import { SlideList } from "./SlideList";
import { SlideMessage } from "./SlideMessage";
import { selectFailure } from "./state";

function PanelContent({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNetwork = useHasNetwork();
  const failure = useSlideState(selectFailure);
  const item = useSlideState((state) => state.snapshot?.item);
  const program = useSlideState((state) => state.snapshot?.program);
  const hasServiceItems = useSlideState((state) => Boolean(state.snapshot?.serviceItems?.length));

  if (item) {
    return (
      <>
        <LiveItemHeading item={item} isCompact={isCompact} />
        {!hasNetwork && <Callout tone="warning" icon="wifi-outline" title={t("slides.noNetworkTitle")} />}
        {hasNetwork && failure && <SlideFailureNotice failure={failure} layout="banner" />}
        <SlideList key={item.id} item={item} />
      </>
    );
  }
  if (!hasNetwork) {
    return (
      <SlideMessage
        icon="wifi-outline"
        title={t("slides.noNetworkTitle")}
        message={t("slides.noNetworkMessage")}
        actions={[]}
        isCompact={isCompact}
      />
    );
  }
  if (failure) return <SlideFailureNotice failure={failure} layout={isCompact ? "compact" : "full"} />;
  if (!program) return <LoadingMessage message={t("slides.connecting")} />;
  const serviceAction = { title: t("slides.chooseItem"), onPress: () => navigation.navigate("SlideService") };
  return (
    <SlideMessage
      icon="tv-outline"
      title={t("slides.nothingLiveTitle")}
      message={t("slides.nothingLiveMessage", { program })}
      actions={hasServiceItems ? [serviceAction] : []}
      isCompact={isCompact}
    />
  );
}

/**
 * The live item, its slides and the pinned controls. It fills its parent, adds no outer padding, and follows
 * the server while its screen has focus. `isCompact` suits a side column or a low window.
 */
export function SlidesPanel({ isCompact = true }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const address = useSlideAddress();
  const openSetup = useOpenSlideSetup();
  useSlideUpdates();

  if (address === null) {
    return (
      <SlideMessage
        icon="albums-outline"
        title={t("slides.noServerTitle")}
        message={t("slides.noServerMessage")}
        actions={[{ title: t("slides.setUp"), onPress: openSetup }]}
        isCompact={isCompact}
      />
    );
  }
  return (
    <View style={styles.column}>
      <View style={styles.column}>
        <PanelContent isCompact={isCompact} />
      </View>
      <SlideControls />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 10 },
});
