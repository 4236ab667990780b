import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HeaderTextButton } from "../components/HeaderBar";
import { AudioMixer } from "../features/audio/AudioMixer";
import { VenueTabLayout } from "./VenueTabLayout";

export function AudioScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <VenueTabLayout
      title={t("tabs.Audio")}
      headerAction={
        <HeaderTextButton
          title={t("audio.visibility.edit")}
          onPress={() => navigation.navigate("AudioVisibility")}
        />
      }
    >
      <AudioMixer />
    </VenueTabLayout>
  );
}
