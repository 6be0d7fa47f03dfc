import {
  getFieldValue,
  getSpringType,
  getTravelMm,
} from '../domain/setupFields';
import { t } from '.';
import { formatMeasurement } from './format';

/** Returns "Santa Cruz Hightower", or the bike's name when it has no brand or model. */
export function getListingTitle({ bike }) {
  return `${bike.brand} ${bike.model}`.trim() || bike.name;
}

export function getOwnerName({ ownerDisplayName }) {
  return ownerDisplayName.trim() || t('explore.unnamedOwner');
}

/** Returns "Fox 36", or the kind of part when its model is unknown: "Air fork". */
export function getPartName(bike, position) {
  const springType = getSpringType(bike, position);
  if (springType === 'none') {
    return t('setup.card.hardtail');
  }
  return (
    getFieldValue(bike, position, 'model') ||
    t(`explore.unnamedParts.${position}.${springType}`)
  );
}

/** Returns "Fox 36, 160 mm", or only the name when the travel is unknown. */
export function describePart(bike, position, units) {
  const name = getPartName(bike, position);
  const travelMm = getTravelMm(bike, position);
  return travelMm === null
    ? name
    : `${name}, ${formatMeasurement(travelMm, units.length)}`;
}
