import { act } from '@testing-library/react-native';

import { loadArticles } from '../../test/articles';
import { createInMemoryServer } from '../../test/inMemoryServer';
import { expectLabeledControls } from '../../test/mountedApp';
import { buildGarage } from '../../test/records';
import { renderSignedIn } from '../../test/renderApp';
import { RIDER_ROUTES } from './routes';

const mockNavigationRef = { current: null };

jest.mock('@react-navigation/native', () => {
  const library = jest.requireActual('@react-navigation/native');
  return {
    ...library,
    NavigationContainer: props => (
      <library.NavigationContainer ref={mockNavigationRef} {...props} />
    ),
  };
});

const garage = buildGarage();
const [bike] = garage.bike;
const [setup] = garage.setup;
const photos = [{ id: 'photo', url: 'http://api.test/photo.jpg' }];

// Each screen reads only its own parameters.
const PARAMS = {
  bikeId: bike.id,
  setupId: setup.id,
  request: { position: 'fork' },
  photos,
  initialIndex: 0,
  listing: { bike, setup, photos },
  articleId: 'set-your-sag',
  kind: 'tip',
  packageName: 'react',
  documentName: 'terms',
};

it.each(RIDER_ROUTES)('labels every control on $name', async ({ name }) => {
  const server = createInMemoryServer();
  server.articles = loadArticles();
  await renderSignedIn(garage, { server });

  await act(() => mockNavigationRef.current.navigate(name, PARAMS));

  expect(mockNavigationRef.current.getState().routes.at(-1).name).toBe(name);
  expectLabeledControls();
});
