import { buildGarage } from './records';
import { pressButton, renderBikeDetail } from './renderApp';

/** Opens the setup guide for the bike of `buildGarage(garageFields)`, which has no setup unless one is given. */
export async function renderGuide(garageFields) {
  const app = await renderBikeDetail(
    buildGarage({ setup: null, ...garageFields }),
  );
  await pressButton(/^Setup guide/);
  return app;
}

export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}
