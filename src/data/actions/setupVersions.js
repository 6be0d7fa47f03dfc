import { getSetupValues } from '../../domain/setupFields';
import { appendNameSuffix } from '../../domain/setupNames';
import { t } from '../../i18n';
import { buildCreation } from '../records/changes';
import { buildSetupHistoryEntry } from './setups';

/**
 * Saves an inactive copy of a setup and resolves to its id. The copy of a wet
 * setup stays wet but has no base, since a dry setup has at most one wet copy.
 */
export async function copySetup(dataStore, setupId) {
  const setup = dataStore.getRecord('setup', setupId);
  const creation = buildCreation('setup', {
    ...getSetupValues(setup),
    bikeId: setup.bikeId,
    name: appendNameSuffix(setup.name, t('setups.copySuffix')),
    source: 'copied',
    condition: setup.condition,
    notes: setup.notes,
  });
  await dataStore.saveChanges([
    creation,
    buildSetupHistoryEntry(
      { ...creation.fields, id: creation.id },
      { event: 'created', setupSource: 'copied', sourceName: setup.name },
    ),
  ]);
  return creation.id;
}
