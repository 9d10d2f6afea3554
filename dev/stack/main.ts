// Starts one development stack and stops it on Ctrl-C: `main.ts demo|live|app|e2e`.
import { type Backend, startDemoBackend, startLiveBackend } from './backends';
import { E2E_PORTS } from './e2eAddresses';
import { startFakeBackend } from './fakeBackend';
import { startMetro, startPreview } from './frontends';
import { assertPortIsFree } from './prerequisites';
import { loadEnvironment, LOOPBACK_HOST, parseSettings, type Settings } from './settings';
import { SetupError } from './SetupError';
import { Supervisor } from './Supervisor';

const supervisor = new Supervisor(shutDown);
let isShuttingDown = false;

/** Only the first call counts: stopping the children makes more of them report an exit. */
async function shutDown(error?: unknown): Promise<void> {
  if (isShuttingDown) {
    return;
  }
  isShuttingDown = true;
  await supervisor.stopAll();
  if (error) {
    console.error(error instanceof SetupError ? error.message : error);
  }
  process.exit(error ? 1 : 0);
}

function printSummary(backend: Backend, previewUrl: string, metroUrl: string): void {
  const urlWidth = Math.max(...backend.links.map(({ url }) => url.length));
  const linkLines = backend.links.map(
    ({ url, description }) => `  ${url.padEnd(urlWidth)}  ${description}`,
  );
  const lines = [
    ...(linkLines.length > 0 ? ['', 'Demo links', ...linkLines] : []),
    '',
    'Fairstar is running. Press Ctrl-C to stop.',
    `  Preview  ${previewUrl}`,
    `  API      ${backend.apiUrl}`,
    `  Metro    ${metroUrl}`,
  ];
  console.log(lines.join('\n'));
}

async function startDevelopmentStack(
  settings: Settings,
  startBackend: () => Promise<Backend>,
): Promise<void> {
  const metroAddress = { host: settings.apiAddress.host, port: settings.metroPort };
  await assertPortIsFree(settings.apiAddress, 'LISTEN_ADDRESS');
  await assertPortIsFree({ host: LOOPBACK_HOST, port: settings.previewPort }, 'PREVIEW_PORT');
  await assertPortIsFree(metroAddress, 'RCT_METRO_PORT');
  const backend = await startBackend();
  const [previewUrl, metroUrl] = await Promise.all([
    startPreview(supervisor, backend, settings.previewPort),
    startMetro(supervisor, metroAddress),
  ]);
  printSummary(backend, previewUrl, metroUrl);
}

async function startTestStack(settings: Settings): Promise<void> {
  for (const port of Object.values(E2E_PORTS)) {
    await assertPortIsFree({ host: LOOPBACK_HOST, port });
  }
  const backend = await startDemoBackend(
    supervisor,
    { ...settings, apiAddress: { host: LOOPBACK_HOST, port: E2E_PORTS.api } },
    {
      databaseName: 'fairstar_e2e',
      storefrontPort: E2E_PORTS.storefront,
      serverEnv: {
        MAX_REGISTRATIONS_PER_HOUR: '100000',
        MAX_CHECKS_PER_HOUR: '100000',
        MAX_ADDRESS_CHECKS_PER_HOUR: '100000',
        STOREFRONT_REQUESTS_PER_SECOND: '1000',
        // A running `npm run dev` may hold this port.
        METRICS_ADDRESS: undefined,
      },
    },
  );
  await startFakeBackend(E2E_PORTS.fakeApi);
  // Playwright waits for the preview, so it starts last.
  await startPreview(supervisor, backend, E2E_PORTS.preview);
}

async function startStack(mode: string | undefined): Promise<void> {
  loadEnvironment();
  const settings = parseSettings(process.env);
  switch (mode) {
    case 'demo':
      return startDevelopmentStack(settings, () =>
        startDemoBackend(supervisor, settings, {
          databaseName: 'fairstar_demo',
          storefrontPort: 0,
        }),
      );
    case 'live':
      return startDevelopmentStack(settings, () => startLiveBackend(supervisor, settings));
    case 'app':
      // The stand-in API stays on loopback, whatever host LISTEN_ADDRESS names.
      settings.apiAddress.host = LOOPBACK_HOST;
      return startDevelopmentStack(settings, () => startFakeBackend(settings.apiAddress.port));
    case 'e2e':
      return startTestStack(settings);
    default:
      throw new SetupError(`The mode is "${mode}"; use demo, live, app or e2e.`);
  }
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => shutDown());
}
process.on('uncaughtException', shutDown);
startStack(process.argv[2]).catch(shutDown);
