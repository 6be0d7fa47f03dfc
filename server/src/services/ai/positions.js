const POSITION_NAMES = ['fork', 'shock'];
const MIN_PSI = 30;
const MAX_PSI = 350;
const MAX_CLICKS = 30;
const MAX_PSI_WITHOUT_CHART = { fork: 120, shock: 250 };

function findFactoryChart({ searchIndex }, kind, chartId) {
  const entry = searchIndex.find(
    ({ chart }) => chart.id === chartId && chart.kind === kind,
  );
  return entry?.settings.length > 0
    ? { ...entry.chart, settings: entry.settings }
    : null;
}

function getChartMaxPsi({ maxPsi, settings }) {
  return maxPsi ?? Math.max(...settings.map(row => row.psiTo ?? row.psi));
}

/** Returns the values that the position can have, each with the range that an answer must keep. */
function listRequestedValues(
  name,
  { springType, compressionOrigin, limits },
  chart,
) {
  const maxPsi =
    limits.maxPsi ??
    (chart ? getChartMaxPsi(chart) : MAX_PSI_WITHOUT_CHART[name]);
  const getMaxClicks = limitName =>
    Math.min(limits[limitName] ?? chart?.[limitName] ?? MAX_CLICKS, MAX_CLICKS);

  return [
    springType === 'air' && {
      field: `${name}Psi`,
      min: MIN_PSI,
      max: Math.min(Math.floor(maxPsi), MAX_PSI),
    },
    { field: `${name}Rebound`, min: 0, max: getMaxClicks('maxRebound') },
    // Clicks from the middle can be negative. Many dampers have no compression dial.
    compressionOrigin !== 'middle' && {
      field: `${name}Lsc`,
      min: 0,
      max: getMaxClicks('maxLsc'),
      isOptional: true,
    },
  ].filter(Boolean);
}

/** Returns the request's fork and shock, each with its `name`, `chart` and `requestedValues`. */
export function resolvePositions(suggestionRequest, catalog) {
  return POSITION_NAMES.filter(name => suggestionRequest[name]).map(name => {
    const position = suggestionRequest[name];
    const chart = findFactoryChart(catalog, name, position.chartId);
    const requestedValues = listRequestedValues(name, position, chart);
    return { ...position, name, chart, requestedValues };
  });
}
