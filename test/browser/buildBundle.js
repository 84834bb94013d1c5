import axios from 'axios';

/** Requests the bundle once, so that no test's timeout includes Metro's first build. */
export default async function buildBundle(config) {
  const { baseURL } = config.projects[0].use;
  const client = axios.create({ baseURL, proxy: false });
  const { data: html } = await client.get('/', { headers: { Accept: 'text/html' } });
  const [, bundlePath] = html.match(/<script src="([^"]+\.bundle[^"]*)"/);
  await client.get(bundlePath);
}
