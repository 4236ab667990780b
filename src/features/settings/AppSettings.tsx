import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServices } from "../../app/providers/servicesContext";
import { GAP } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { ListRow, ToggleRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { SegmentedChoice } from "../../components/SegmentedChoice";
import { useDeleteAllData, useSettingState } from "./hooks";
import { PictureIntervalRow } from "./PictureIntervalRow";

const APPEARANCES = ["system", "light", "dark"] as const;
const LANGUAGES = ["system", "en", "es"] as const;

/** The preferences that apply to every venue. */
export function PreferenceSettings(): ReactNode {
  const { t } = useTranslation();
  const [isKeepAwakeEnabled, setIsKeepAwakeEnabled] = useSettingState("isKeepAwakeEnabled");
  const [appearance, setAppearance] = useSettingState("appearance");
  const [language, setLanguage] = useSettingState("language");
  return (
    <>
      <RowGroup title={t("settings.serviceSection")}>
        <ToggleRow
          role="switch"
          icon="sunny-outline"
          title={t("settings.keepAwake")}
          detail={t("settings.keepAwakeDetail")}
          isChecked={isKeepAwakeEnabled}
          onChange={setIsKeepAwakeEnabled}
        />
        <PictureIntervalRow />
      </RowGroup>
      <RowGroup title={t("settings.appearance")}>
        <SegmentedChoice
          label={t("settings.appearance")}
          options={APPEARANCES.map((value) => ({ value, title: t(`settings.appearances.${value}`) }))}
          value={appearance}
          onChange={setAppearance}
          style={styles.choice}
        />
      </RowGroup>
      <RowGroup title={t("settings.language")}>
        <SegmentedChoice
          label={t("settings.language")}
          options={LANGUAGES.map((value) => ({ value, title: t(`settings.languages.${value}`) }))}
          value={language}
          onChange={setLanguage}
          style={styles.choice}
        />
      </RowGroup>
    </>
  );
}

export function AboutSettings(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices().platform;
  const deleteAllData = useDeleteAllData();
  return (
    <>
      <RowGroup title={t("settings.aboutSection")}>
        <ListRow icon="radio-outline" title={t("settings.appName")} detail={t("settings.appDescription")} />
        <ListRow
          icon="information-circle-outline"
          title={t("settings.version")}
          trailing={<AppText color="textMuted">{appVersion}</AppText>}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          title={t("settings.deleteAll")}
          isDestructive
          trailing={null}
          onPress={() => void deleteAllData()}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  choice: { margin: GAP.sm },
});
