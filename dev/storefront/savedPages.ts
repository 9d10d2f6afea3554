import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** `{marketplace}-{kind}-{product ID}.html`, with an optional suffix such as `-2`. */
const FILE_NAME = /^(?<marketplace>[a-z]{2})-(?<kind>\w+)-(?<productId>\w{10})(-.+)?\.html$/i;

const STATUSES: Record<string, number> = { not_found: 404, throttled: 503, waf_challenge: 202 };

/** Every marketplace code is its host's top-level domain, except that of amazon.com. */
function getMarketplaceCode(host: string): string {
  const topLevelDomain = host.slice(host.lastIndexOf('.') + 1);
  return topLevelDomain === 'com' ? 'us' : topLevelDomain;
}

/** Returns the saved page of `productId` on `host`. A name without a suffix is preferred. */
export async function findSavedPage(
  directory: string,
  host: string,
  productId: string,
): Promise<Response | undefined> {
  const fileNames = await readdir(directory);
  for (const fileName of fileNames.sort((first, second) => first.length - second.length)) {
    const fields = FILE_NAME.exec(fileName)?.groups;
    if (
      fields?.marketplace?.toLowerCase() === getMarketplaceCode(host) &&
      fields.productId?.toUpperCase() === productId
    ) {
      return new Response(await readFile(path.join(directory, fileName)), {
        status: STATUSES[fields.kind ?? ''] ?? 200,
        headers: { 'Content-Type': 'text/html; charset=utf-8' },
      });
    }
  }
  return undefined;
}
