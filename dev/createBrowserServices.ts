import { setWasmUrl } from '@lottiefiles/dotlottie-react';

import { createConnectivity } from '@/lib/device/createConnectivity';
import { createPhotoPicker } from '@/lib/device/createPhotoPicker';
import { createServerTransport } from '@/lib/device/createServerTransport';
import { openSqliteConnection } from '@/lib/device/openSqliteConnection';
import { random } from '@/lib/device/random';
import type { Services } from '@/lib/device/Services';
import { getRepositories } from '@/lib/groups/getRepositories';
import { createDatabase } from '@/lib/storage/createDatabase';

import './browser.css';
import './devApi';
import { getDevServerUrl } from './getDevServerUrl';
import { seedGroup } from './seedGroup';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { browserPhotoStore } from './standIns/browserPhotoStore';
import { createStandIns } from './standIns/createStandIns';
import { deliverDueNotifications } from './standIns/notifications';
import { presentNotifications } from './standIns/presentNotifications';
import { createStandInStore, type StandInStore } from './standIns/standInState';

const STATE_KEY = 'giftwink.standIns';
const SERVER_URL_KEY = 'giftwink.serverUrl';
const DELIVERY_INTERVAL_MS = 1000;
/** react-native-web ignores the white `thumbColor` of a switch that is on. */
const SWITCH_THUMB_CSS = 'div:has(+ input[role=switch]) { background-color: white !important; }';

function createPersistentStore(): StandInStore {
  const store = createStandInStore(JSON.parse(localStorage.getItem(STATE_KEY) ?? '{}'));
  store.subscribe((state) => localStorage.setItem(STATE_KEY, JSON.stringify(state)));
  return store;
}

/** The `server` query parameter overrides the address for the rest of the tab's session. */
function getServerUrl(): string {
  const serverUrl = new URLSearchParams(location.search).get('server');
  if (serverUrl) sessionStorage.setItem(SERVER_URL_KEY, serverUrl);
  return sessionStorage.getItem(SERVER_URL_KEY) ?? getDevServerUrl(location.host);
}

/** Returns the real services that work in a browser, with stand-ins for the others. */
export function createBrowserServices(): Services {
  // By default the Lottie player loads its WebAssembly module from a CDN.
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves it to a URL.
  setWasmUrl(require('@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm'));

  document.head.insertAdjacentHTML('beforeend', `<style>${SWITCH_THUMB_CSS}</style>`);

  const store = createPersistentStore();
  const standIns = createStandIns(store, {
    database: createDatabase(openSqliteConnection),
    random,
  });
  const services: Services = {
    ...standIns.services,
    photoStore: browserPhotoStore,
    photoPicker: createPhotoPicker((uri) => URL.revokeObjectURL(uri)),
    connectivity: createConnectivity(),
    server: createServerTransport(getServerUrl()),
    DateTimePicker: BrowserDateTimePicker,
    regionCurrency: null,
  };

  presentNotifications(store);
  setInterval(() => deliverDueNotifications(store), DELIVERY_INTERVAL_MS);
  globalThis.giftwinkDev = {
    services,
    repositories: getRepositories(services),
    controls: standIns.controls,
    seedGroup: (seed) => seedGroup(services, seed),
  };
  return services;
}
