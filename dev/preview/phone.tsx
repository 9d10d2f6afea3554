import AsyncStorage from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { connectPhoneControls } from './phoneControls';

const platform = createFakePlatform(AsyncStorage, {
  apiUrl: `${location.origin}/api`,
  fetch: (request) => fetch(request),
  openSocket: (url) => new WebSocket(url),
});
window.phone = connectPhoneControls(platform);

createRoot(document.getElementById('root') as HTMLElement).render(<App platform={platform} />);
