// ─── callServers ─────────────────────────────────────────────────────────────
// Runs a real Janus and coturn on the stack's ports, with none of the system's configuration.

import { mkdirSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { networkInterfaces } from 'node:os';
import { once } from 'node:events';
import { getJanusSettings, LOCAL_TURN_SECRET } from '../calls/callServerSettings';
import { assertCommandsExist, waitUntil, type ProcessSupervisor } from './processSupervisor';
import { getStackAddress, getStackPath } from './stackEnvironment';

/** Created by isolateNetwork.sh. */
const MEDIA_INTERFACE = 'halyard0';
const UNUSED_PLUGINS = 'audiobridge duktape echotest lua nosip recordplay sip streaming textroom videocall voicemail';
const UNUSED_TRANSPORTS = 'mqtt nanomsg pfunix rabbitmq';

type JanusConfiguration = Record<string, Record<string, string | number | boolean>>;

function getServerPath(...segments: string[]): string {
  return getStackPath('call-servers', ...segments);
}

function getMediaAddress(): string {
  const address = networkInterfaces()[MEDIA_INTERFACE]?.find(({ family }) => family === 'IPv4')?.address;
  if (address === undefined)
    throw new Error(`Interface ${MEDIA_INTERFACE} is missing: run --call-servers through dev/stack/isolateNetwork.sh`);
  return address;
}

function formatLibraryList(names: string): string {
  return names
    .split(' ')
    .map((name) => `libjanus_${name}.so`)
    .join();
}

/** By file name. */
function buildJanusConfigurations(): Record<string, JanusConfiguration> {
  const { host, ports } = getStackAddress();
  const { JANUS_ADMIN_SECRET, JANUS_ADMIN_KEY, JANUS_TOKEN_SECRET } = getJanusSettings();
  return {
    'janus.jcfg': {
      general: { admin_secret: JANUS_ADMIN_SECRET, token_auth: true, token_auth_secret: JANUS_TOKEN_SECRET },
      nat: { ice_lite: true, ignore_mdns: true, ice_enforce_list: MEDIA_INTERFACE },
      plugins: { disable: formatLibraryList(UNUSED_PLUGINS) },
      transports: { disable: formatLibraryList(UNUSED_TRANSPORTS) },
      loggers: { disable: formatLibraryList('jsonlog') },
    },
    'janus.plugin.videoroom.jcfg': {
      general: { admin_key: JANUS_ADMIN_KEY, lock_rtp_forward: true, string_ids: true },
    },
    'janus.transport.http.jcfg': {
      general: { http: false },
      admin: { admin_http: true, admin_base_path: '/admin', admin_ip: host, admin_port: ports.janusAdmin },
    },
    'janus.transport.websockets.jcfg': { general: { ws: true, ws_ip: host, ws_port: ports.janusWebsocket } },
  };
}

function formatJanusConfiguration(configuration: JanusConfiguration): string {
  return Object.entries(configuration)
    .flatMap(([section, values]) => [
      `${section}: {`,
      ...Object.entries(values).map(([name, value]) => `  ${name} = ${JSON.stringify(value)}`),
      '}\n',
    ])
    .join('\n');
}

function buildCoturnArguments(mediaAddress: string): string[] {
  const { host, ports } = getStackAddress();
  return [
    '-n',
    `--listening-ip=${host}`,
    `--listening-port=${ports.coturn}`,
    `--relay-ip=${mediaAddress}`,
    '--realm=halyard.test',
    '--use-auth-secret',
    `--static-auth-secret=${LOCAL_TURN_SECRET}`,
    `--userdb=${getServerPath('turndb')}`,
    `--pidfile=${getServerPath('turnserver.pid')}`,
    '--log-file=stdout',
    ...['cli', 'tls', 'dtls', 'tcp-relay', 'multicast-peers', 'rfc5780'].map((feature) => `--no-${feature}`),
  ];
}

function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, getStackAddress().host);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

async function startServer(
  supervisor: ProcessSupervisor,
  command: string,
  args: string[],
  ports: number[],
): Promise<void> {
  const logPath = getServerPath(`${command}.log`);
  const logFile = openSync(logPath, 'w');
  const exitCode = await Promise.race([
    supervisor.startProcess(command, args, { stdio: ['ignore', logFile, logFile] }),
    Promise.all(ports.map((port) => waitUntil(`${command} (see ${logPath})`, () => isPortListening(port)))),
  ]);
  if (typeof exitCode === 'number')
    throw new Error(`${command} ended with exit code ${exitCode}:\n${readFileSync(logPath, 'utf8')}`);
}

export async function startCallServers(supervisor: ProcessSupervisor): Promise<void> {
  assertCommandsExist({ janus: 'Janus 1.1 or later', turnserver: 'coturn' });
  const mediaAddress = getMediaAddress();
  const { ports } = getStackAddress();
  rmSync(getServerPath(), { recursive: true, force: true });
  mkdirSync(getServerPath(), { recursive: true });
  for (const [fileName, configuration] of Object.entries(buildJanusConfigurations()))
    writeFileSync(getServerPath(fileName), formatJanusConfiguration(configuration));
  const janusArguments = [`--configs-folder=${getServerPath()}`, `--config=${getServerPath('janus.jcfg')}`];
  await startServer(supervisor, 'janus', janusArguments, [ports.janusAdmin, ports.janusWebsocket]);
  await startServer(supervisor, 'turnserver', buildCoturnArguments(mediaAddress), [ports.coturn]);
  // Selects the call dependencies of every process that starts afterwards.
  process.env.HALYARD_HAS_CALL_SERVERS = '1';
}
