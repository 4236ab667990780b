import type { ReactNode } from "react";
import type { RouteProps } from "../app/navigation/types";
import { LinkReview } from "../features/sharing/LinkReview";
import { PasteLinkForm } from "../features/sharing/PasteLinkForm";

export function LinkReviewScreen({ navigation, route }: RouteProps<"LinkReview">): ReactNode {
  const { link } = route.params;
  if (link === undefined) return <PasteLinkForm onSubmit={(text) => navigation.setParams({ link: text })} />;
  return <LinkReview link={link} onPasteAnother={() => navigation.setParams({ link: undefined })} />;
}
