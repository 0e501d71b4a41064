import { getInheritedAddresses } from '@callboard/dev/stack/addresses';
import { fetchWebBundle } from '@callboard/dev/stack/expo';

/** Without a bundle, every test would wait for its timeout on a blank page. */
export default async function assertWebBundleBuilds() {
  const { ok, text } = await fetchWebBundle(getInheritedAddresses().urls.web);
  if (!ok) throw new Error(`The web bundle failed to build: ${JSON.parse(text).message}`);
}
