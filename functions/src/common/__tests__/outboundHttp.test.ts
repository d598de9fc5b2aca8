import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { resolveToLoopback, startLoopbackServer } from '../../../../tests/support/loopbackServer';
import { createOutboundFetch, isPublicDestination } from '../outboundHttp';

const REFUSAL = { cause: { message: expect.stringMatching(/^Refused address/) } };

/** The production policy, except that one loopback server counts as a public site. */
async function startPublicSite(handleRequest) {
  const site = await startLoopbackServer(handleRequest);
  const resolveHostname = jest.fn(resolveToLoopback);
  const fetchOutbound = createOutboundFetch({
    resolveHostname,
    isAllowedDestination: (destination) => destination.port === site.port || isPublicDestination(destination),
  });
  return { fetchOutbound, resolveHostname, origin: `http://public.test:${site.port}` };
}

test('only global unicast addresses are classified as public', () => {
  const specialAddresses = [
    ...['0.0.0.0', '10.1.2.3', '100.64.0.1', '127.9.9.9', '169.254.1.1', '172.16.0.1', '192.168.1.1', '224.0.0.1'],
    ...['::', '::1', 'fe80::1', 'fd12::1', 'fec0::1', '::ffff:10.0.0.1', '::a00:1', '64:ff9b::a00:1', '2002:a00:1::'],
  ];
  const publicAddresses = ['11.0.0.1', '172.32.0.1', '2a00::1'];
  expect([...specialAddresses, ...publicAddresses].filter((address) => isPublicDestination({ address }))).toEqual(
    publicAddresses,
  );
});

test('a loopback server gets no connection, by literal, by DNS or by redirect', async () => {
  const internal = await startLoopbackServer((_request, response) => response.end('secret'));
  const handleConnection = jest.fn();
  internal.server.on('connection', handleConnection);
  const { fetchOutbound, origin } = await startPublicSite(({ url }, response) =>
    response.writeHead(302, { Location: decodeURIComponent(url.slice(1)) }).end(),
  );
  const buildRedirectUrl = (url) => `${origin}/${encodeURIComponent(url)}`;
  for (const host of ['internal.test', '127.0.0.1', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]']) {
    const url = `http://${host}:${internal.port}/`;
    await expect(fetchOutbound(url)).rejects.toMatchObject(REFUSAL);
    await expect(fetchOutbound(url.replace('http', 'https'))).rejects.toMatchObject(REFUSAL);
    await expect(fetchOutbound(buildRedirectUrl(buildRedirectUrl(url)))).rejects.toMatchObject(REFUSAL);
  }
  await expect(fetchOutbound('data:text/html,x')).rejects.toThrow('url must start with');
  expect(handleConnection).not.toHaveBeenCalled();
});

test('a form is posted to the address that was checked, with one DNS query', async () => {
  const { fetchOutbound, resolveHostname, origin } = await startPublicSite(async (request, response) =>
    response.writeHead(201).end(JSON.stringify({ host: request.headers.host, body: await text(request) })),
  );
  const response = await fetchOutbound(`${origin}/token`, {
    method: 'POST',
    body: new URLSearchParams({ code: 'a b' }),
  });
  expect([response.status, response.url]).toEqual([201, `${origin}/token`]);
  expect(await response.json()).toEqual({ host: new URL(origin).host, body: 'code=a+b' });
  expect(resolveHostname).toHaveBeenCalledTimes(1);
});

test('the size limit applies after decompression', async () => {
  const { fetchOutbound, origin } = await startPublicSite((_request, response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(Buffer.alloc(5e6, 'a'))),
  );
  await expect(fetchOutbound(origin)).rejects.toThrow('exceeds maxBodyBytes');
  expect(await (await fetchOutbound(origin, { maxBodyBytes: 3, isTruncationAllowed: true })).text()).toBe('aaa');
});

test('a stalled body, a stalled resolver and a redirect loop end', async () => {
  const { fetchOutbound, resolveHostname, origin } = await startPublicSite(({ url }, response) =>
    url === '/loop' ? response.writeHead(302, { Location: url }).end() : response.write('<html>'),
  );
  await expect(fetchOutbound(origin, { timeoutMs: 200 })).rejects.toMatchObject({ name: 'TimeoutError' });
  await expect(fetchOutbound(`${origin}/loop`)).rejects.toMatchObject({
    cause: { message: 'redirect count exceeded' },
  });
  resolveHostname.mockReturnValue(new Promise(() => {}));
  await expect(fetchOutbound(origin, { timeoutMs: 200 })).rejects.toMatchObject({ name: 'TimeoutError' });
});
