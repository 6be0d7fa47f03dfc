import { buildGarage } from '../../test/records';
import { createRider } from './rider';

/** Creates another rider with a public bike. `photoFiles` come from `createPhotoFile`, and the rest overrides `buildGarage`. */
export async function createListing(
  request,
  { displayName, bike, setup, photoFiles = [] },
) {
  const garage = buildGarage({
    profile: { displayName, hasAcceptedCommunityRules: true },
    bike,
    setup,
  });
  const bikePath = `/bikes/${garage.bike[0].id}`;
  const owner = await createRider(request, garage);
  for (const photo of photoFiles) {
    await owner.sendRequest('POST', `${bikePath}/photos`, {
      multipart: { photo },
    });
  }
  await owner.sendRequest('PUT', `${bikePath}/sharing`);

  return {
    stopSharing: () => owner.sendRequest('DELETE', `${bikePath}/sharing`),
  };
}

export async function searchExplore(phone, text) {
  await phone.pressControl('tab', 'Explore');
  await phone.fillField('Brand or model', text);
}
