import { buildCreation, buildUpdate } from '../records/changes';

export function createProfile(dataStore, userId, fields) {
  return dataStore.saveChanges([buildCreation('profile', fields, userId)]);
}

export function updateProfile(dataStore, fields) {
  const [profile] = dataStore.listRecords('profile');
  return dataStore.saveChanges([buildUpdate('profile', profile.id, fields)]);
}
