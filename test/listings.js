import { screen, userEvent } from '@testing-library/react-native';

import { createInMemoryServer } from './inMemoryServer';
import { buildGarage } from './records';
import { pressControl, renderSignedIn } from './renderApp';

/** Gives another rider a public bike, with `buildGarage` overrides, and returns their account. */
function addListing(server, { displayName, bike, setup }) {
  const owner = server.getUser(displayName);
  const garage = buildGarage({
    profile: { displayName },
    bike: { ...bike, isPublic: true },
    setup,
  });
  owner.putRecords(garage);
  return owner;
}

/** Signs in with `garage` and opens Explore. Each of `listings` goes to `addListing`. */
export async function renderExplore(listings, garage = buildGarage()) {
  const server = createInMemoryServer();
  const owners = listings.map(listing => addListing(server, listing));
  const app = await renderSignedIn(garage, { server });
  await pressControl('tab', 'Explore');
  return { ...app, owners };
}

/** Like `renderExplore`, then opens the one `listing`. */
export async function renderListing(listing, garage) {
  const app = await renderExplore([listing], garage);
  await userEvent.press(await screen.findByText(listing.displayName));
  return app;
}
