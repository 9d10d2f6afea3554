import { useEffect, useReducer, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import type { NotificationPermission } from '../../src/platform/types';
import type { DemoLink } from '../catalog/types';
import type { PhoneControls } from './phoneControls';

const POLL_INTERVAL_MS = 300;

const phoneWindow = (document.getElementById('phone') as HTMLIFrameElement).contentWindow as Window;

function PhoneSection({ phone }: { phone: PhoneControls }): ReactElement {
  const { isConnected, permission } = phone.getSystemState();
  const { pushGateway, openedUrls, sharedTexts } = phone.platform;
  return (
    <section>
      <h2>Phone</h2>
      <div className="controls">
        <button onClick={() => phone.setConnected(!isConnected)}>
          {isConnected ? 'Go offline' : 'Go online'}
        </button>
        <button onClick={() => phoneWindow.location.reload()}>Restart app</button>
        <label>
          Notifications{' '}
          <select
            value={permission}
            onChange={(event) => phone.setPermission(event.target.value as NotificationPermission)}
          >
            <option value="notRequested">Not asked</option>
            <option value="granted">Granted</option>
            <option value="denied">Denied</option>
          </select>
        </label>
      </div>
      <p>Notifications shown: {pushGateway.shownNotifications.length}</p>
      {pushGateway.settingsOpenCount > 0 && <output>System settings opened: choose above.</output>}
      {openedUrls.length > 0 && <output>Would open: {openedUrls.at(-1)}</output>}
      {sharedTexts.length > 0 && <output>Would share: {sharedTexts.at(-1)}</output>}
    </section>
  );
}

function PriceSection({ products }: { products: DemoLink[] }): ReactElement {
  const [status, setStatus] = useState('');
  async function postPrice(form: FormData): Promise<void> {
    const response = await fetch('/control/prices', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(Object.fromEntries(form)),
    });
    setStatus(response.ok ? 'Price posted and checked.' : await response.text());
  }
  return (
    <section>
      <h2>Change a price in the store</h2>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          setStatus('Checking prices…');
          void postPrice(new FormData(event.currentTarget));
        }}
      >
        <select name="productId" aria-label="Product">
          {products.map(({ productId, title, url }) => (
            <option key={url} value={productId}>
              {title.slice(0, 50)}
            </option>
          ))}
        </select>
        <input name="price" aria-label="New price" placeholder="39.99" required />
        <button>Post price</button>
      </form>
      <output>{status}</output>
    </section>
  );
}

function ShareSection({
  phone,
  products,
}: {
  phone: PhoneControls;
  products: DemoLink[];
}): ReactElement {
  const [text, setText] = useState('');
  return (
    <section>
      <h2>Share to Fairstar</h2>
      <div className="controls">
        <input
          aria-label="Text"
          placeholder="Any link or text"
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
        <button onClick={() => phone.platform.receiveShare(text)}>Share</button>
        <button onClick={() => Object.assign(phone.platform, { clipboardText: text })}>Copy</button>
      </div>
      {products.map(({ title, url, description }) => (
        <button
          key={url}
          className="link"
          onClick={() => phone.platform.receiveShare(`${title} ${url}`)}
        >
          {title}
          <small>{description}</small>
        </button>
      ))}
    </section>
  );
}

function Panel({ products }: { products: DemoLink[] }): ReactElement | null {
  // The fakes are plain objects in another frame, so the panel polls them.
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const phone: PhoneControls | undefined = phoneWindow.phone;
  if (!phone) {
    return null;
  }
  const pricedProducts = products.filter(({ price }) => price !== null);
  return (
    <>
      <PhoneSection phone={phone} />
      {pricedProducts.length > 0 && <PriceSection products={pricedProducts} />}
      <ShareSection phone={phone} products={products} />
    </>
  );
}

const products: DemoLink[] = import.meta.env.HAS_CONTROLS
  ? await (await fetch('/control/products')).json()
  : [];
createRoot(document.getElementById('panel') as HTMLElement).render(<Panel products={products} />);
