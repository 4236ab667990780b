import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../app/providers/servicesContext";
import type { VisibilityControl } from "../shared/visibility/control";
import { ToggleRow } from "./ListRow";

interface VisibilityRowProps {
  name: string;
  isVisible: boolean;
  control: VisibilityControl;
}

/** Shows or hides one scene or input for the venue. */
export function VisibilityRow({ name, isVisible, control }: VisibilityRowProps): ReactNode {
  const { t } = useTranslation();
  const { reportFailure } = useServices();
  return (
    <ToggleRow
      role="checkbox"
      title={name}
      icon={isVisible ? "eye-outline" : "eye-off-outline"}
      isChecked={isVisible}
      onChange={(isChecked) =>
        control.setVisible(name, isChecked).catch(() => reportFailure(t("common.saveFailed")))
      }
    />
  );
}
