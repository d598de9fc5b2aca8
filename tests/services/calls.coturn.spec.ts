import { getStackAddress } from '@dev/stack/stackEnvironment';
import { getServiceUrl } from '@dev/stackAddresses';
import { joinVideoCall, openCallDevices } from '../support/calls';
import { expectStreams } from '../support/callServers';
import { expect, test } from '../support/fixtures';

const LINK_COUNTS = { janus: 2, peer: 1 };

function requireRelay(page) {
  return page.evaluate(() => {
    globalThis.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super({ ...configuration, iceTransportPolicy: 'relay' });
      }
    };
  });
}

/** The stack's functions admit to Janus. This replaces the admission, and keeps the relay's credentials. */
function selectPeerTransport(page) {
  return page.route(`${getServiceUrl(getStackAddress(), 'functions')}/**`, async (route) => {
    if (!route.request().postData()?.includes('isRejoin')) return route.fallback();
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (key, value) =>
      key === 'admission' ? { transport: 'peer' } : value,
    );
    return route.fulfill({ response, json });
  });
}

function listSelectedCandidates(page) {
  return page.evaluate(() =>
    Promise.all(
      callProbe.connections.map(async (connection) => {
        const reports = await connection.getStats();
        const { selectedCandidatePairId } = [...reports.values()].find(({ type }) => type === 'transport');
        return reports.get(reports.get(selectedCandidatePairId).localCandidateId);
      }),
    ),
  );
}

for (const [transport, linkCount] of Object.entries(LINK_COUNTS)) {
  test(`a relay-only call connects through coturn over TCP, with transport ${transport}`, async ({
    team,
    openDevice,
  }) => {
    const pages = await openCallDevices(openDevice, [team.ana, team.bo], team.general);
    await Promise.all(pages.map(requireRelay));
    if (transport === 'peer') await Promise.all(pages.map(selectPeerTransport));
    await joinVideoCall(pages);
    for (const page of pages) {
      await expectStreams(page, { videoCount: 1, audioCount: 1 });
      expect(await listSelectedCandidates(page)).toMatchObject(
        Array(linkCount).fill({ candidateType: 'relay', relayProtocol: 'tcp' }),
      );
    }
  });
}
