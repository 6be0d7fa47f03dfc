import { appendNameSuffix } from './setupNames';

it('appends the suffix after a space', () => {
  expect(appendNameSuffix('Home trails', '(copy)')).toBe('Home trails (copy)');
});

it('shortens the name so that the result has 60 characters', () => {
  expect(appendNameSuffix('a'.repeat(60), '(copy)')).toBe(
    `${'a'.repeat(53)} (copy)`,
  );
});

it('does not split a surrogate pair', () => {
  expect(appendNameSuffix('🚵'.repeat(60), '(copy)')).toBe(
    `${'🚵'.repeat(53)} (copy)`,
  );
});
