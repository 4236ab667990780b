import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { getAnimatedStyle } from "react-native-reanimated";
import { ServicesContext } from "../../src/app/providers/servicesContext";
import { SessionBoundary } from "../../src/app/providers/sessionContext";
import { createServices } from "../../src/app/services";
import { AudioMixer } from "../../src/features/audio/AudioMixer";
import { createI18n } from "../../src/i18n";
import { addVenue } from "../support/app";
import { addAudioInputs } from "../support/audio";
import { registerCleanup } from "../support/cleanup";
import { createTestDevice } from "../support/testDevice";
import { startTestObs } from "../support/testObs";
import { waitUntil } from "../support/waitUntil";

const Stack = createNativeStackNavigator();

function waitForDotOpacity(expectedOpacity) {
  return waitUntil(() =>
    expect(getAnimatedStyle(screen.getByTestId("active dot Pulpit Mic")).opacity).toBe(expectedOpacity),
  );
}

/** Renders the mixer alone, so that the profiler counts no other part of the app. */
async function renderMixer() {
  const obs = await addAudioInputs(await startTestObs());
  const device = await createTestDevice();
  const services = await createServices(device.platform, createI18n("en"));
  registerCleanup(services.dispose);
  await services.sessions.open(await addVenue(device, obs));
  const onRender = jest.fn();
  render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={services.i18n}>
        <ServicesContext value={services}>
          <NavigationContainer>
            <Stack.Navigator screenLayout={SessionBoundary}>
              <Stack.Screen name="Mixer">
                {() => (
                  <Profiler id="mixer" onRender={onRender}>
                    <AudioMixer isEmbedded />
                  </Profiler>
                )}
              </Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </ServicesContext>
      </I18nextProvider>
    </GestureHandlerRootView>,
  );
  await waitForDotOpacity(1);
  await act(async () => {});
  return { obs, onRender };
}

test("meter events move the meters without a React render", async () => {
  const { obs, onRender } = await renderMixer();
  expect(onRender).toHaveBeenCalled();
  onRender.mockClear();

  for (const amplitude of [0, 0.5, 0, 1]) {
    obs.inputs.setSignal("Pulpit Mic", () => amplitude);
    await waitForDotOpacity(Math.sign(amplitude));
  }

  expect(onRender).not.toHaveBeenCalled();
});

test("a mute renders only its own row", async () => {
  const { obs } = await renderMixer();
  const getOtherRowProps = () => screen.getByRole("button", { name: /^Desktop Audio/ }).props;
  const previousProps = getOtherRowProps();

  await obs.execute("SetInputMute", { inputName: "Pulpit Mic", inputMuted: true });
  await screen.findByRole("switch", { name: "Mute Pulpit Mic", checked: true });

  expect(getOtherRowProps()).toBe(previousProps);
});
