import { expect, it } from "vitest";
import { getRevealOffset } from "../../../src/features/slides/scrollOffset";

const VIEWPORT = { top: 0, height: 400 };

it("leaves the list still while the live slide and the next are in view", () => {
  expect(getRevealOffset(VIEWPORT, { top: 200, height: 100 }, { top: 300, height: 100 })).toBeNull();
});

it("scrolls when the next slide is out of view", () => {
  expect(getRevealOffset(VIEWPORT, { top: 300, height: 100 }, { top: 400, height: 100 })).toBe(250);
});

it("shows the start of a slide that is taller than the list", () => {
  expect(getRevealOffset(VIEWPORT, { top: 900, height: 600 }, undefined)).toBe(900);
});
