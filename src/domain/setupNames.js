import { getFieldConstraints } from './recordSchemas';

const MAX_NAME_LENGTH = getFieldConstraints('setup', 'name').maxLength;

/** Appends `suffix` to a setup's `name`, which is shortened if both would exceed the name limit. */
export function appendNameSuffix(name, suffix) {
  const stem = [...name].slice(0, MAX_NAME_LENGTH - suffix.length - 1).join('');
  return `${stem.trimEnd()} ${suffix}`;
}
