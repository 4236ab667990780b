import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LoadingMessage, StateMessage } from "./StateMessage";

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders the loading and error states of a database read, and `children` once it has data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.isPending) return <LoadingMessage message={t("common.loading")} />;
  return (
    <StateMessage
      icon="alert-circle-outline"
      title={t("common.loadFailedTitle")}
      message={t("common.loadFailedMessage")}
      action={{ title: t("common.retry"), onPress: () => void query.refetch() }}
    />
  );
}
