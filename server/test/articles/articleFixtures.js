import YAML from 'yaml';

/** Returns the text of a valid article file, with the given fields replaced. */
export function buildArticleText({ body = 'Measure it.', ...fields } = {}) {
  const frontMatter = { title: 'Sag', summary: 'How far it sinks.', ...fields };
  return `---\n${YAML.stringify(frontMatter)}---\n\n${body}\n`;
}
