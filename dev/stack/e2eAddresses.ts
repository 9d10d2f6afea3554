/** The ports of the test stack. None is a port of `npm run dev`, so both can run at once. */
export const E2E_PORTS = { api: 4100, storefront: 4101, fakeApi: 4102, preview: 4103 };

export const E2E_URLS = {
  api: `http://127.0.0.1:${E2E_PORTS.api}`,
  /** The stand-in store and the control routes of the real server. */
  control: `http://127.0.0.1:${E2E_PORTS.storefront}`,
  /** The stand-in API and its own control routes. */
  fakeApi: `http://127.0.0.1:${E2E_PORTS.fakeApi}`,
  preview: `http://127.0.0.1:${E2E_PORTS.preview}`,
};
