import { openAppointment, pressButton } from './appointments.js';
import { expect, getVisibleText } from './fixtures.js';
import { reserveUdpPort } from './turn-server.js';

export const MEDIA_PERMISSIONS = ['camera', 'microphone'];

// Both browsers encode in software, so the app's 720p would take most of the CPU.
const SMALL_VIDEO_FORMAT = { height: 180, width: 320 };
const POLL_INTERVAL_MS = 100;

/** Runs in the page. Records its peer connections and captured tracks in `window.media`. */
function recordMedia({ iceTransportPolicy, videoFormat }) {
  const { mediaDevices } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);

  window.media = { connections: [], tracks: [] };
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, iceTransportPolicy });
      window.media.connections.push(this);
    }
  };
  mediaDevices.getUserMedia = async ({ audio, video }) => {
    const stream = await getUserMedia({ audio, video: video && { ...video, ...videoFormat } });

    window.media.tracks.push(...stream.getTracks());
    return stream;
  };
}

/** Fixtures for `test.extend`. Both open a page whose media is recorded; `iceTransportPolicy` can force a relay. */
export const videoVisitFixtures = {
  /** Overrides the camera's constraints. `{}` keeps the app's own. */
  videoFormat: [SMALL_VIDEO_FORMAT, { option: true }],

  silentTurnServer: [
    async ({ server }, use) => {
      const { port, release } = await reserveUdpPort();

      server.context.config.turnUrls = [`turn:127.0.0.1:${port}`];
      await use();
      await release();
    },
    { auto: true },
  ],

  /** Clinic lists one local day, so the clinic's zone is one in which it is now about noon. */
  middayClinic: [
    async ({ server }, use) => {
      const { config } = server.context;
      const { clinicTimeZone } = config;
      const hoursBehindUtc = new Date().getUTCHours() - 12;

      config.clinicTimeZone = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
      await use();
      config.clinicTimeZone = clinicTimeZone;
    },
    { auto: true },
  ],

  openClinic: ({ openTablet, videoFormat }, use) =>
    use((clinician, options) => openTablet(clinician, { ...buildPageOptions(videoFormat, options), path: '/clinic' })),

  openVisitAppointment: ({ openPhone, videoFormat }, use) =>
    use(async (patient, options) => {
      const phone = await openPhone(patient, buildPageOptions(videoFormat, options));

      await openAppointment(phone);
      return phone;
    }),
};

function buildPageOptions(videoFormat, { hasClock, iceTransportPolicy = 'all', permissions = MEDIA_PERMISSIONS } = {}) {
  async function prepare(page) {
    await page.addInitScript(recordMedia, { iceTransportPolicy, videoFormat });
    if (hasClock) {
      await page.clock.install();
    }
  }

  return { permissions, prepare };
}

export async function enterWaitingRoom(phone) {
  await pressButton(phone, /^(Join|Rejoin)$/);
  await getVisibleText(phone, 'You are checked in').waitFor();
}

export function toggleDevice(page, name) {
  return page.getByRole('switch', { name }).filter({ visible: true }).click();
}

/** What the page's newest peer connection has received, and over which type of local candidate. */
export function getReceivedMedia(page) {
  return page.evaluate(async () => {
    const stats = (await window.media.connections.at(-1)?.getStats()) ?? new Map();
    const reports = [...stats.values()];
    const findInbound = (kind) => reports.find((report) => report.type === 'inbound-rtp' && report.kind === kind);
    const pair = stats.get(reports.find(({ type }) => type === 'transport')?.selectedCandidatePairId);

    return {
      audio: findInbound('audio')?.packetsReceived ?? 0,
      audioEnergy: findInbound('audio')?.totalAudioEnergy ?? 0,
      candidateType: stats.get(pair?.localCandidateId)?.candidateType,
      video: findInbound('video')?.framesDecoded ?? 0,
    };
  });
}

/** Waits until the page receives more of each kind: decoded frames for `video`, packets for `audio`. */
export async function expectMediaFlow(page, kinds = ['audio', 'video']) {
  const initialMedia = await getReceivedMedia(page);

  for (const kind of kinds) {
    await expect
      .poll(async () => (await getReceivedMedia(page))[kind], {
        intervals: [POLL_INTERVAL_MS],
        message: `received ${kind}`,
      })
      .toBeGreaterThan(initialMedia[kind] + 2);
  }
}

export const countLiveTracks = (page) =>
  page.evaluate(() => window.media.tracks.filter(({ readyState }) => readyState === 'live').length);

export const countPeerConnections = (page) => page.evaluate(() => window.media.connections.length);
