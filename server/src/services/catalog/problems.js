// A problem is `{file, line?, column?, value?, message}`.

const MAX_PRINTED_VALUE_LENGTH = 120;

/** Creates the problem of one cell, with its value as the file has it. */
export function createProblem(row, column, message) {
  const { file, line, cells } = row.source;
  return { file, line, column, value: cells[column] ?? '', message };
}

function formatProblem({ file, line, column, value, message }) {
  const location = [
    file,
    line && `line ${line}`,
    column && `column ${column}`,
    value !== undefined &&
      `value ${JSON.stringify(value.slice(0, MAX_PRINTED_VALUE_LENGTH))}`,
  ];
  return `${location.filter(Boolean).join(', ')}: ${message}`;
}

function compareProblems(first, second) {
  return (
    first.file.localeCompare(second.file) ||
    (first.line ?? 0) - (second.line ?? 0)
  );
}

/** Its message lists every problem, one a line. */
export class CatalogImportError extends Error {
  constructor(problems) {
    const sortedProblems = problems.toSorted(compareProblems);
    const noun = problems.length === 1 ? 'problem' : 'problems';
    super(
      [
        ...sortedProblems.map(formatProblem),
        `${problems.length} ${noun}. Nothing was imported.`,
      ].join('\n'),
    );
    this.problems = sortedProblems;
  }
}
