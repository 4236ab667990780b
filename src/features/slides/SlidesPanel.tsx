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

interface SlidesPanelProps {
  /** For a side column of another tab. */
  isEmbedded?: boolean;
  /** Shortens the heading to one line. */
  isCompact?: boolean;
}

function PanelContent({ isEmbedded = false, isCompact = isEmbedded }: SlidesPanelProps): ReactNode {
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
        isEmbedded={isEmbedded}
      />
    );
  }
  if (failure) return <SlideFailureNotice failure={failure} layout={isEmbedded ? "embedded" : "full"} />;
  if (!program) return <LoadingMessage message={t("slides.connecting")} />;
  const serviceAction = { title: t("slides.chooseItem"), onPress: () => navigation.navigate("SlideService") };
  return (
    <SlideMessage
      icon="tv-outline"
      title={t("slides.nothingLiveTitle")}
      message={t("slides.nothingLiveMessage", { program })}
      actions={hasServiceItems ? [serviceAction] : []}
      isEmbedded={isEmbedded}
    />
  );
}

/**
 * The live item, its slides and the pinned controls. It fills its parent, adds no outer padding, and follows
 * the server while its screen has focus.
 */
export function SlidesPanel({ isEmbedded = false, isCompact }: SlidesPanelProps): ReactNode {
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
        isEmbedded={isEmbedded}
      />
    );
  }
  return (
    <View style={styles.column}>
      <View style={styles.column}>
        <PanelContent isEmbedded={isEmbedded} isCompact={isCompact} />
      </View>
      <SlideControls />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 10 },
});
