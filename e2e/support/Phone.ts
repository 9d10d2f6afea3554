import { expect, type Locator, type Page } from '@playwright/test';

import { buildProductUrl } from '../../dev/catalog/marketplaces';

const DRAG_STEP_COUNT = 12;

/** Drives the app in the browser preview as a shopper would. */
export class Phone {
  private readonly repricedProducts = new Set();

  constructor(readonly page: Page) {}

  async launch() {
    await this.page.goto('/phone.html');
    await expect(this.getTab('Check')).toBeVisible();
  }

  // Screens below the top one stay in the document, so each query keeps to visible elements.
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  getByRole(role, name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).first();
  }

  getButton(name: string | RegExp) {
    return this.getByRole('button', name);
  }

  getTab(name: string) {
    return this.getByRole('tab', name);
  }

  getRow(product: { title: string }) {
    return this.page.getByRole('button', { name: `${product.title}. ` }).filter({ visible: true });
  }

  async share(text: string) {
    await this.page.evaluate((value) => window.phone.platform.receiveShare(value), text);
  }

  async openReport(product) {
    await this.share(buildProductUrl(product));
    await expect(
      this.page.getByText(product.title).filter({ visible: true }).first(),
    ).toBeVisible();
    await expect(this.getButton('Share report')).toBeVisible();
  }

  async openReportAndTap(product, buttonName: string | RegExp) {
    await this.openReport(product);
    await this.getButton(buttonName).tap();
  }

  async saveAlert(target: string) {
    await this.getButton('Track price').tap();
    await this.getByRole('textbox', 'Target price').fill(target);
    await this.getButton('Save alert').tap();
  }

  async trackProduct(product, target: string) {
    await this.openReport(product);
    await this.saveAlert(target);
    await expect(this.getButton('Save alert')).toBeHidden();
    await expect(this.getButton('Saving…')).toBeHidden();
    await this.getButton('Back').tap();
  }

  async setConnected(isConnected: boolean) {
    await this.page.evaluate((value) => window.phone.setConnected(value), isConnected);
  }

  async setPermission(permission: string) {
    await this.page.evaluate((value) => window.phone.setPermission(value), permission);
  }

  countNotifications() {
    return this.page.evaluate(() => window.phone.platform.pushGateway.shownNotifications.length);
  }

  /** Changes the store's price and waits until the server has checked all watched products. */
  async postPrice(product, price) {
    const data = { productId: product.productId, price };
    await expect(await this.page.request.post('/control/prices', { data })).toBeOK();
    this.repricedProducts.add(product);
  }

  /** All tests share one store, so each puts back the prices that it changed. */
  async restorePrices() {
    for (const product of [...this.repricedProducts]) {
      await this.postPrice(product, product.offer.price);
    }
  }

  /** Reads this device's alerts from the server, bypassing the app. */
  async fetchAlerts() {
    const record = await this.page.evaluate(() =>
      window.phone.platform.storage.getItem('deviceId'),
    );
    const headers = { 'X-Device-Id': JSON.parse(record).data };
    return (await this.page.request.get('/api/alerts', { headers })).json();
  }

  /** Drags a finger across `locator`, between two fractions of its width. */
  async drag(locator: Locator, startFraction: number, endFraction: number) {
    await locator.scrollIntoViewIfNeeded();
    const box = await locator.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
      const fraction = startFraction + ((endFraction - startFraction) * step) / DRAG_STEP_COUNT;
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: box.x + box.width * fraction, y: box.y + box.height / 2 }],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async swipeRow(product) {
    await this.drag(this.getRow(product), 0.8, 0.3);
  }

  /** Each row has its own covered delete button, so this picks the one beside `product`. */
  async deleteRow(product) {
    await this.swipeRow(product);
    const deleteText = this.page.getByText('Delete', { exact: true });
    const row = this.getRow(product).locator('xpath=ancestor::div[.//*[text()="Delete"]][1]');
    await row.locator(deleteText).tap();
  }
}
