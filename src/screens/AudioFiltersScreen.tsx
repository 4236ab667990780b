import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RouteProps } from "../app/navigation/types";
import { SheetLayout } from "../components/SheetLayout";
import { FilterList } from "../features/audio/FilterList";

export function AudioFiltersScreen({ route }: RouteProps<"AudioFilters">): ReactNode {
  const { t } = useTranslation();
  const { inputName } = route.params;
  return (
    <SheetLayout title={t("audio.filters.title")}>
      <FilterList key={inputName} initialInputName={inputName} />
    </SheetLayout>
  );
}
