import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { formatPriceFile, formatReviewFile } from '../catalog/importFiles';
import { DEMO_PRODUCTS } from '../catalog/products';
import { createServerCommand, type ServerSetup } from './rustServer';
import type { Supervisor } from './Supervisor';

/** Writes the demo reviews and prices to `directory` and runs the server's import commands. */
export async function importCatalog(
  supervisor: Supervisor,
  setup: ServerSetup,
  directory: string,
): Promise<void> {
  const importFile = async (fileName: string, content: string, args: string[]): Promise<void> => {
    if (content !== '') {
      const file = path.join(directory, fileName);
      await writeFile(file, content);
      await supervisor.runCommand(createServerCommand(setup, [...args, file]));
    }
  };
  for (const product of DEMO_PRODUCTS) {
    const { productId } = product;
    const marketplace = `--marketplace=${product.marketplace}`;
    const reviewArgs = ['import-reviews', marketplace];
    const priceArgs = ['import-prices', marketplace, `--product-id=${productId}`];
    await importFile(`${productId}.jsonl`, formatReviewFile(product), reviewArgs);
    await importFile(`${productId}.csv`, formatPriceFile(product), priceArgs);
  }
}
