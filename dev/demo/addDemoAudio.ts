import type { FakeObs } from "../fakes/obs/fakeObs";

export async function addDemoAudio(obs: FakeObs): Promise<void> {}
