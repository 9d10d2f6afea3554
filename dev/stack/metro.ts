// Runs Metro with React Native's development middleware: `metro.ts HOST PORT`.
// `react-native start` always asks GitHub for updates and downloads a debugger shell, and the
// launchers must contact no other host.
import { createDevServerMiddleware } from '@react-native-community/cli-server-api';
import { createDevMiddleware } from '@react-native/dev-middleware';
import { loadConfig, runServer } from 'metro';

import { getLocalUrl, PROJECT_ROOT } from './settings';

async function runMetro(host: string, port: number): Promise<void> {
  const config = await loadConfig({ cwd: PROJECT_ROOT, port });
  const deviceServer = createDevServerMiddleware({ host, port, watchFolders: config.watchFolders });
  const debuggerServer = createDevMiddleware({
    serverBaseUrl: getLocalUrl({ host, port }),
    unstable_experiments: { enableStandaloneFuseboxShell: false },
  });
  await runServer(config, {
    host,
    unstable_extraMiddleware: [deviceServer.middleware, debuggerServer.middleware],
    websocketEndpoints: {
      ...deviceServer.websocketEndpoints,
      ...debuggerServer.websocketEndpoints,
    },
  });
}

const [host = '', port] = process.argv.slice(2);
void runMetro(host, Number(port));
