import {
  buildBike,
  buildGarage,
  getTimestampDaysAgo,
} from '../../test/records';
import { LONG_BIKE_NAME } from '../support/longNames';
import { test } from '../support/screenshotFixtures';

const SEARCH_LABEL = 'Search guides and terms';

async function browseAsGuest(phone) {
  await phone.page.goto('/');
  await phone.pressButton('Browse guides');
}

async function openArticle(phone, title) {
  await phone.fillField(SEARCH_LABEL, title);
  await phone
    .getButton(new RegExp(`^…?${title}`))
    .first()
    .click();
}

function scrollToHeading(phone, name) {
  return phone
    .getControl('heading', name)
    .evaluate(element => element.scrollIntoView());
}

test('overview, lists and search', async ({ phone, captureScreen }) => {
  await browseAsGuest(phone);
  await phone.getButton('See all').waitFor();
  await captureScreen('know-how');
  for (const [name, buttonName] of Object.entries({
    tips: /^Tips/,
    manuals: /^Manuals/,
    problems: 'See all',
  })) {
    await phone.pressButton(buttonName);
    await captureScreen(`know-how-${name}`);
    await phone.pressButton('Back');
  }
  await phone.pressButton(/^Glossary/);
  await captureScreen('know-how-glossary');
  await phone.pressControl('radio', 'D');
  await captureScreen('know-how-glossary-letter');
  await phone.pressButton('Back');
  await phone.fillField(SEARCH_LABEL, 'creak');
  await captureScreen('know-how-search');
  await phone.fillField(SEARCH_LABEL, 'xylophone');
  await captureScreen('know-how-search-empty');
});

test('articles', async ({ phone, captureScreen }) => {
  await browseAsGuest(phone);
  await phone.pressText('Set your sag step by step');
  await captureScreen('article-tip');
  await scrollToHeading(phone, 'Aim for these numbers');
  await captureScreen('article-tip-table');
  for (const [name, title] of Object.entries({
    dial: 'Low-speed compression',
    tire: 'Tire pressure',
    'problem-guest': 'my fork feels harsh',
    manual: 'Fork lower leg service',
  })) {
    await phone.pressButton('Back');
    await openArticle(phone, title);
    await captureScreen(`article-${name}`);
  }
  await scrollToHeading(phone, 'What you need');
  await captureScreen('article-manual-tools');
  await scrollToHeading(phone, 'Steps');
  await captureScreen('article-manual-steps');
  await phone.pressButton('Back');
  await openArticle(phone, 'my fork dives');
  await phone.getButton('Sign in').scrollIntoViewIfNeeded();
  await captureScreen('article-problem-sign-in');
});

test('a problem guide with current values', async ({
  phone,
  openGarage,
  captureScreen,
}) => {
  const garage = buildGarage({ setup: { forkRebound: null } });
  const secondBike = buildBike({
    name: LONG_BIKE_NAME,
    createdAt: getTimestampDaysAgo(9),
  });
  await openGarage({ ...garage, bike: [...garage.bike, secondBike] });
  await phone.pressControl('tab', 'Know-how');
  await phone.pressText('…my fork feels harsh');
  await phone
    .getButton('Edit setup')
    .evaluate(element =>
      element.parentElement.scrollIntoView({ block: 'center' }),
    );
  await captureScreen('article-problem-values');
  await phone.pressButton('Bike, Trail 1');
  await captureScreen('article-problem-bikes');
  await phone.pressControl('radio', new RegExp(LONG_BIKE_NAME));
  await captureScreen('article-problem-no-setup');
});

test('before the first download', async ({ phone, captureScreen }) => {
  const pendingRoute = new Promise(resolve =>
    phone.page.route('**/api/articles', resolve),
  );
  await browseAsGuest(phone);
  await captureScreen('know-how-loading');
  await (await pendingRoute).abort();
  await phone.getText('Needs connection').waitFor();
  await captureScreen('know-how-offline');
});
