import { screen } from "@testing-library/react-native";
import { openVenue } from "../support/app";
import { startFullVenue } from "../support/fullVenue";

const CONTROLS_BY_TAB = {
  Control: { button: ["Scene Wide"], switch: [/^Studio mode/i] },
  Audio: { switch: ["Mute Pulpit Mic"], adjustable: [/Pulpit Mic/] },
  Output: { button: ["Start stream", "Start recording"] },
  Cameras: { button: [/^Preset 1,/, /^Position 1,/, "Zoom in"] },
  Slides: { button: ["Next", "Blank", /^Slide 2,/] },
  Projectors: { button: [/^Power O(n|ff), Front/, "Mute, Front"] },
};

test.each(Object.entries(CONTROLS_BY_TAB))(
  "without a network the controls of the %s tab are greyed out",
  async (tab, namesByRole) => {
    const controls = Object.entries(namesByRole).flatMap(([role, names]) =>
      names.map((name) => ({ role, name })),
    );
    const { device } = await openVenue({ ...(await startFullVenue()).venueOptions, tab });
    for (const { role, name } of controls) await screen.findByRole(role, { name, disabled: false });

    device.setWifi(false);

    await screen.findByText("Connect to the venue Wi-Fi");
    for (const { role, name } of controls) {
      expect(await screen.findByRole(role, { name, disabled: true })).toBeOnTheScreen();
    }
  },
);
