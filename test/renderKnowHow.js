import { screen } from '@testing-library/react-native';

import { loadArticles } from './articles';
import { createInMemoryServer } from './inMemoryServer';
import {
  pressButton,
  pressControl,
  renderApp,
  renderSignedIn,
} from './renderApp';

function createServer(articles) {
  return Object.assign(createInMemoryServer(), { articles });
}

export async function renderGuestKnowHow(articles = loadArticles()) {
  const app = await renderApp({ server: createServer(articles) });
  await pressButton('Browse guides');
  await screen.findByRole('searchbox');
  return app;
}

export async function renderRiderKnowHow(
  recordsByType,
  articles = loadArticles(),
) {
  const app = await renderSignedIn(recordsByType, {
    server: createServer(articles),
  });
  await pressControl('tab', 'Know-how');
  return app;
}
