import { createFakeApi } from '../api/createFakeApi';
import { createControlApp } from './control';

function postPrice(app, body) {
  const headers = { 'Content-Type': 'application/json' };
  return app.request('/control/prices', { method: 'POST', headers, body: JSON.stringify(body) });
}

test('lists a posted price', async () => {
  const app = createControlApp(createFakeApi());

  const response = await postPrice(app, { productId: 'B0DEMO0001', price: '39.99' });

  expect(response.status).toBe(204);
  const links = await (await app.request('/control/products')).json();
  expect(links[0]).toMatchObject({ productId: 'B0DEMO0001', price: '39.99' });
});

test.each(['', '0', '-5', '3,50', '1.999', null])('rejects the price %j', async (price) => {
  const app = createControlApp(createFakeApi());

  expect((await postPrice(app, { productId: 'B0DEMO0001', price })).status).toBe(400);
});

test('rejects an unknown product', async () => {
  const app = createControlApp(createFakeApi());

  expect((await postPrice(app, { productId: 'B0OTHER001', price: 5 })).status).toBe(404);
});
