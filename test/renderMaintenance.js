import { buildMaintainedGarage } from './maintenanceRecords';
import { pressButton, renderBikeDetail } from './renderApp';

/** Opens Maintenance for the bike of `buildMaintainedGarage(garageFields)`. */
export async function renderMaintenance(garageFields, options) {
  const app = await renderBikeDetail(
    buildMaintainedGarage(garageFields),
    options,
  );
  await pressButton(/^Maintenance/);
  return app;
}
