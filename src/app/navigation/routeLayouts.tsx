import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecoveryBoundary } from "../../components/RecoveryBoundary";
import { KeypadSheet } from "../../features/lock/KeypadSheet";
import { PinGate } from "../../features/lock/PinGate";
import { VenueTabLayout } from "../../screens/VenueTabLayout";
import { SessionBoundary, useVenueSession } from "../providers/sessionContext";
import { RouteFrame } from "./RouteFrame";

interface StackLayoutProps {
  route: { params?: object };
  options: NativeStackNavigationOptions;
  children: ReactNode;
}

function OpenVenuePinGate(props: Omit<ComponentProps<typeof PinGate>, "profileId">): ReactNode {
  return <PinGate {...props} profileId={useVenueSession().profileId} />;
}

function KeypadTab({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return <VenueTabLayout title={t("tabs.Settings")}>{children}</VenueTabLayout>;
}

export function renderAppRoute({ options, children }: StackLayoutProps): ReactElement {
  return <RouteFrame isFormSheet={options.presentation === "formSheet"}>{children}</RouteFrame>;
}

/** Needs an open venue. */
export function renderVenueRoute({ children, ...props }: StackLayoutProps): ReactElement {
  return renderAppRoute({ ...props, children: <SessionBoundary>{children}</SessionBoundary> });
}

/** Needs an open venue and its PIN. */
export function renderVenueSetupRoute({ children, ...props }: StackLayoutProps): ReactElement {
  const gate = <OpenVenuePinGate KeypadLayout={KeypadSheet}>{children}</OpenVenuePinGate>;
  return renderVenueRoute({ ...props, children: gate });
}

/** Needs the PIN of the venue in the route's `profileId` parameter. Without it, the route adds a new venue. */
export function renderProfileSetupRoute(props: StackLayoutProps): ReactElement {
  const { profileId }: { profileId?: string } = props.route.params ?? {};
  if (profileId === undefined) return renderAppRoute(props);
  const gate = (
    <PinGate key={profileId} profileId={profileId} KeypadLayout={KeypadSheet}>
      {props.children}
    </PinGate>
  );
  return renderAppRoute({ ...props, children: gate });
}

export function renderTab({ children }: { children: ReactNode }): ReactElement {
  return <RecoveryBoundary>{children}</RecoveryBoundary>;
}

/** Needs the open venue's PIN. */
export function renderSetupTab({ children }: { children: ReactNode }): ReactElement {
  return renderTab({ children: <OpenVenuePinGate KeypadLayout={KeypadTab}>{children}</OpenVenuePinGate> });
}
