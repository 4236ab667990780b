import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText, COMPACT_FONT_SCALE } from "../components/AppText";
import { ScrollContent } from "../components/ScrollContent";
import { SheetLayout } from "../components/SheetLayout";
import { CheckGroups } from "../features/check/CheckGroups";
import { useCheckSessionOwnership, useVenueCheck } from "../features/check/hooks";
import { VerdictCard } from "../features/check/VerdictCard";
import { WifiBanner } from "../features/connection/WifiBanner";
import { useOpenProfile } from "../features/profiles/hooks";

export function VenueCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useOpenProfile();
  const { state, restartCheck } = useVenueCheck();
  const enterVenue = useCheckSessionOwnership();

  return (
    <SheetLayout
      title={t("check.title")}
      subtitle={
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {profile.name}
        </AppText>
      }
    >
      <WifiBanner />
      <ScrollContent>
        <VerdictCard state={state} onRestart={restartCheck} onEnterVenue={enterVenue} />
        <CheckGroups state={state} />
      </ScrollContent>
    </SheetLayout>
  );
}
