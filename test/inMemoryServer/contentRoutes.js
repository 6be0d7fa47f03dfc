import omit from 'lodash/omit';

export const contentRoutes = {
  'GET /factory/charts': ({ server }) =>
    server.factoryCharts.map(chart => omit(chart, 'settings')),
  'GET /factory': ({ server }) =>
    server.factoryCharts.flatMap(chart => chart.settings),
  'GET /articles': ({ server }) => server.articles,
};
