import { renderJpeg } from "../fakes/obs/renderPicture";
import { startFakeOpenLp, type FakeOpenLp } from "../fakes/openlp/fakeOpenLp";
import type { OpenLpItem } from "../fakes/openlp/service";
import { startFakeProPresenter, type FakeProPresenter } from "../fakes/propresenter/fakeProPresenter";
import type { PlaylistEntry } from "../fakes/propresenter/playlist";
import { DEMO_PORTS } from "./addresses";

export interface DemoSlides {
  openLp: FakeOpenLp;
  proPresenter: FakeProPresenter;
  stop(): Promise<void>;
}

interface Notice {
  title: string;
  jpeg: Buffer;
}

// All texts are in the public domain.
const HYMN_VERSES = [
  [
    "Amazing grace, how sweet the sound\nThat saved a wretch like me",
    "I once was lost, but now am found\nWas blind, but now I see",
  ],
  [
    "’Twas grace that taught my heart to fear\nAnd grace my fears relieved",
    "How precious did that grace appear\nThe hour I first believed",
  ],
  [
    "Through many dangers, toils and snares\nI have already come",
    "’Tis grace hath brought me safe thus far\nAnd grace will lead me home",
  ],
  [
    "The Lord has promised good to me\nHis word my hope secures",
    "He will my shield and portion be\nAs long as life endures",
  ],
];
const PSALM_VERSES = [
  "The Lord is my shepherd; I shall not want.",
  "He maketh me to lie down in green pastures: he leadeth me beside the still waters.",
  "He restoreth my soul: he leadeth me in the paths of righteousness for his name’s sake.",
];
const DOXOLOGY = [
  "Praise God, from whom all blessings flow\nPraise Him, all creatures here below",
  "Praise Him above, ye heavenly host\nPraise Father, Son, and Holy Ghost",
];
const NOTICE_COLORS: Record<string, [string, string]> = {
  "This week": ["#1f5f57", "#16303c"],
  "Coffee in the hall": ["#e39a4c", "#a8432e"],
  "Choir on Tuesday": ["#27407f", "#4d2d6e"],
};

function renderNotices(): Promise<Notice[]> {
  return Promise.all(
    Object.entries(NOTICE_COLORS).map(async ([title, colors]) => ({
      title,
      jpeg: await renderJpeg({ lines: [title], colors }, 480, 80),
    })),
  );
}

function buildService(notices: Notice[]): OpenLpItem[] {
  const hymnSlides = HYMN_VERSES.flatMap((texts, index) =>
    texts.map((text) => ({ tag: `V${index + 1}`, text })),
  );
  const noticeSlides = notices.map(({ title, jpeg }) => ({
    text: `${title}.jpg`,
    image: `data:image/jpeg;base64,${jpeg.toString("base64")}`,
  }));
  return [
    { title: "Amazing Grace", plugin: "songs", slides: hymnSlides },
    { title: "Psalm 23", plugin: "bibles", slides: PSALM_VERSES.map((text) => ({ text })) },
    { title: "Notices", plugin: "images", slides: noticeSlides },
    { title: "Doxology", plugin: "songs", slides: DOXOLOGY.map((text) => ({ tag: "V1", text })) },
  ];
}

function buildPlaylist(notices: Notice[]): PlaylistEntry[] {
  const hymn = {
    name: "Amazing Grace",
    groups: Object.fromEntries(
      HYMN_VERSES.map((texts, index) => [`Verse ${index + 1}`, texts.map((text) => ({ text }))]),
    ),
    arrangements: { Short: ["Verse 1", "Verse 3", "Verse 1"] },
  };
  const noticeSlides = notices.map(({ title, jpeg }) => ({ text: "", label: title, thumbnail: jpeg }));
  return [
    { document: hymn, arrangement: "Short" },
    { document: { name: "Notices", groups: { "": noticeSlides } } },
  ];
}

export async function startDemoSlides(host: string): Promise<DemoSlides> {
  const notices = await renderNotices();
  const openLp = await startFakeOpenLp({ host, port: DEMO_PORTS.slides, items: buildService(notices) });
  const proPresenter = await startFakeProPresenter({
    host,
    port: DEMO_PORTS.proPresenter,
    playlist: buildPlaylist(notices),
  });
  return {
    openLp,
    proPresenter,
    async stop() {
      await Promise.all([openLp.stop(), proPresenter.stop()]);
    },
  };
}
