function getDistance(value, from, to) {
  return Number.isFinite(value)
    ? Math.max((from ?? value) - value, value - (to ?? value), 0)
    : 0;
}

/** Returns how far `year` is outside a chart's model years: 0 when it is covered or unknown. */
export function getYearDistance(chart, year) {
  return getDistance(year, chart.yearFrom, chart.yearTo);
}

/** Returns how far `travelMm` is outside a chart's travels: 0 when it is covered or unknown. */
export function getTravelDistance(chart, travelMm) {
  return getDistance(travelMm, chart.travelFromMm, chart.travelToMm);
}

export function coversTravel(chart, travelMm) {
  return getTravelDistance(chart, travelMm) === 0;
}
