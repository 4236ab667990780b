import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useServices } from "../../app/providers/servicesContext";
import { GAP } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Callout } from "../../components/Callout";
import { ScrollContent } from "../../components/ScrollContent";
import { StateMessage } from "../../components/StateMessage";
import type { VenueShare } from "./hooks";
import { MAX_QR_TEXT_LENGTH, QrCode } from "./QrCode";
import { VenueSummary } from "./VenueSummary";

const MAX_QR_SIZE = 360;
/** The header and the venue's name, above the code. */
const HEADING_HEIGHT = 120;

export function SharePanel({ venue, link }: VenueShare): ReactNode {
  const { t } = useTranslation();
  const { platform, reportFailure } = useServices();
  const { width, height } = useWindowDimensions();
  const { name } = venue;

  if (link === null) {
    return (
      <StateMessage
        icon="share-outline"
        title={t("sharing.tooLargeTitle")}
        message={t("sharing.tooLargeMessage")}
      />
    );
  }

  function sendLink(): void {
    platform
      .shareText(`${t("sharing.message", { name })}\n\n${link}`)
      .catch(() => reportFailure(t("sharing.shareFailed")));
  }

  return (
    <ScrollContent>
      <View style={styles.section}>
        <AppText variant="heading" role="heading" style={styles.centered}>
          {name}
        </AppText>
        {link.length <= MAX_QR_TEXT_LENGTH ? (
          <>
            <QrCode
              text={link}
              label={t("sharing.qrLabel", { name })}
              size={Math.min(MAX_QR_SIZE, width - 2 * GAP.lg, height - HEADING_HEIGHT)}
            />
            <AppText variant="detail" color="textMuted" style={styles.centered}>
              {t("sharing.qrHint")}
            </AppText>
          </>
        ) : (
          <Callout
            tone="neutral"
            icon="qr-code-outline"
            title={t("sharing.noQrTitle")}
            message={t("sharing.noQrMessage")}
          />
        )}
        <Button isLarge icon="share-outline" title={t("sharing.sendLink")} onPress={sendLink} />
        <AppText variant="detail" color="textMuted" style={styles.centered}>
          {t("sharing.noSecrets")}
        </AppText>
      </View>
      <VenueSummary venue={venue} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  section: { gap: GAP.md },
  centered: { textAlign: "center" },
});
