import { formatAddress } from "../../shared/validation/address";
import { listCameras } from "../cameras/storage";
import { listProjectors } from "../projectors/storage";
import { getSlideServer } from "../slides/state";
import { describeProjectorResult, describeSlideResult } from "./results";
import type { CheckGroup, CheckResult } from "./state";
import type { CheckContext } from "./types";

/** Tests every device of `deviceList` in parallel, each in its own row. */
async function checkDevices<Device extends { id: string; name: string }>(
  { services, raceWithAbort, startRow }: CheckContext,
  group: CheckGroup,
  deviceList: Promise<Device[]>,
  testDevice: (device: Device) => Promise<CheckResult>,
): Promise<void> {
  const { t } = services.i18n;
  const devices = await raceWithAbort(deviceList).catch(() => null);
  if (!devices) {
    const setResult = startRow({ group, id: "setup", title: t(`check.group.${group}`) });
    return setResult({ status: "failed", detail: t("check.setupUnreadable") });
  }
  await Promise.all(
    devices.map(async (device) => {
      const setResult = startRow({ group, id: device.id, title: device.name });
      setResult(await testDevice(device));
    }),
  );
}

export function checkCameras(context: CheckContext): Promise<void> {
  const { session, services, raceWithAbort } = context;
  const { t } = services.i18n;
  const cameras = listCameras(services.database, session.profileId);
  return checkDevices(context, "cameras", cameras, async ({ id, host }) => {
    const response = await raceWithAbort(session.cameras.testCamera(id)).catch(() => null);
    return response === null
      ? { status: "failed", detail: t("check.camera.unreachable", { host }) }
      : { status: "done", detail: t("check.camera.ready") };
  });
}

export function checkProjectors(context: CheckContext): Promise<void> {
  const { session, services, raceWithAbort } = context;
  const projectors = listProjectors(services.database, session.profileId);
  return checkDevices(context, "projectors", projectors, async ({ id }) => {
    const report = await raceWithAbort(session.projectors.readStatus(id)).catch(() => null);
    return describeProjectorResult(services.i18n.t, report);
  });
}

export async function checkSlides(context: CheckContext): Promise<void> {
  const { session, services, signal, raceWithAbort, startRow } = context;
  const { t } = services.i18n;
  const server = getSlideServer(session.profile.getState());
  if (!server) return;
  const setResult = startRow({ group: "slides", id: "server", title: t("check.slides.title") });
  const probe = await raceWithAbort(session.slides.probeServer(signal));
  setResult(describeSlideResult(t, probe, formatAddress(server)));
}
