import { openDevSite } from '../../scripts/devSite';

export default async function serve() {
  const site = await openDevSite();
  // Workers inherit it.
  process.env.AMBERPOST_URL = site.url;
  return site.close;
}
