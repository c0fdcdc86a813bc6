import type { Person } from './offices';
import { Tablet, type App } from './tablet';

/** What a user can see on this device. */
export function contentOf({ cache }: App) {
  const { me, organization, notifications, entries } = cache;
  const bundles = Object.fromEntries([...entries].map(([id, { bundle }]) => [id, bundle]));
  return { me, organization, notifications, bundles };
}

/** What this person would see on a new device. */
export async function freshContent(person: Person) {
  const tablet = new Tablet(person.url);
  const app = await tablet.launch();
  await app.signIn(person);
  await app.sync();
  tablet.powerOff();
  return contentOf(app);
}
