import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RouteProps } from "../app/navigation/types";
import { HeaderTextButton } from "../components/HeaderBar";
import { SheetLayout } from "../components/SheetLayout";
import { DiscoveryPanel } from "../features/discovery/DiscoveryPanel";

export function DiscoveryScreen({ navigation }: RouteProps<"Discovery">): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetLayout
      title={t("discovery.title")}
      leading={<HeaderTextButton title={t("common.cancel")} onPress={navigation.goBack} />}
      trailing={null}
    >
      {/* popTo returns to the editor that opened this sheet, or replaces the sheet with a new editor. */}
      <DiscoveryPanel onSelect={(discoveredHost) => navigation.popTo("ProfileEditor", { discoveredHost })} />
    </SheetLayout>
  );
}
