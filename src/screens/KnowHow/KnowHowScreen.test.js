import { screen } from '@testing-library/react-native';

import { loadArticles } from '../../../test/articles';
import { createInMemoryServer } from '../../../test/inMemoryServer';
import { isPublicRoute } from '../../../test/inMemoryServer/contract';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { renderGuestKnowHow } from '../../../test/renderKnowHow';

it('calls no authenticated endpoint for a guest', async () => {
  const { server, setOffline } = await renderGuestKnowHow();

  for (const name of [
    /^Start here/,
    /^Tips/,
    /^Glossary/,
    /^Manuals/,
    'See all',
    /my fork feels harsh/,
  ]) {
    await pressButton(name);
    await pressButton('Back');
  }
  await fillField('Search guides and terms', 'stiction');
  await setOffline(false);
  await pressControl('tab', 'Explore');
  await pressControl('tab', 'Garage');
  await pressButton('Sign in');
  await pressButton('Privacy');

  const routes = server.requests.map(request => request.route);
  expect(routes).toContain('GET /articles');
  expect(routes.filter(route => !isPublicRoute(route))).toEqual([]);
});

it('opens an article from the search results', async () => {
  await renderGuestKnowHow();

  await fillField('Search guides and terms', 'crush washers');
  await pressButton(/^Fork lower leg service/);

  expect(
    screen.getByRole('heading', { name: 'Fork lower leg service' }),
  ).toBeVisible();
});

it('returns to the overview from a search with no result', async () => {
  await renderGuestKnowHow();
  await fillField('Search guides and terms', 'xylophone');

  await pressButton('Browse all guides');

  expect(screen.getByText('Start here')).toBeVisible();
});

it('narrows the glossary to one letter', async () => {
  await renderGuestKnowHow();
  await pressButton(/^Glossary/);

  await pressControl('radio', 'V');

  expect(screen.getByText('Volume spacer')).toBeVisible();
  expect(screen.queryByText('Air can')).toBeNull();
});

it('downloads the guides on retry after a first launch offline', async () => {
  const server = createInMemoryServer();
  server.articles = loadArticles();
  server.isOffline = true;
  await renderApp({ server });
  await pressButton('Browse guides');
  await screen.findByText('Needs connection');

  server.isOffline = false;
  await pressButton('Try again');

  expect(await screen.findByText('Start here')).toBeVisible();
});
