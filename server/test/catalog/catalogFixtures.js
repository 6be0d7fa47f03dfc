import path from 'node:path';

import { beforeEach } from 'vitest';

import { findCatalog } from '../../src/repositories/catalog.js';
import { importCatalog } from '../../src/services/catalog/importCatalog.js';
import { CatalogImportError } from '../../src/services/catalog/problems.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { createTestDatabase } from '../support/testDatabase.js';

export const BAND_HEADER = 'chart_id,weight_from,weight_to,weight_unit,psi';
export const SPACER_HEADER = 'chart_id,travel_mm,stock_count,max_count';

/** The catalog that every test starts with. */
export const INITIAL_FILES = {
  'charts.csv': [
    'id,kind,brand,model,max_psi,max_rebound,max_lsc,compression_origin',
    'fork-a,fork,Maker,Fork A,120,10,12,closed',
    'shock-b,shock,Maker,Shock B,,,,',
  ],
  'settings.csv': [
    `${BAND_HEADER},rebound,lsc`,
    'fork-a,60,70,kg,70,8,6',
    'fork-a,70,80,kg,80,7,6',
    'shock-b,150,150,lb,150,,',
  ],
  'spacers.csv': [SPACER_HEADER, 'fork-a,160,1,4'],
};

/** Creates a scratch database for one test file. Call it at the top level. */
export async function createTestCatalog() {
  const { environment, pool } = await createTestDatabase();

  async function importFiles(files, options) {
    return importCatalog(
      pool,
      [await createTemporaryDirectory(files)],
      options,
    );
  }

  async function listProblems(files) {
    try {
      await importFiles(files);
      return [];
    } catch (error) {
      if (!(error instanceof CatalogImportError)) {
        throw error;
      }
      return error.problems.map(problem => ({
        ...problem,
        file: path.basename(problem.file),
      }));
    }
  }

  async function listRows(tableName, chartId) {
    const catalog = await findCatalog(pool);
    return catalog[tableName].filter(
      row => (row.chart_id ?? row.id) === chartId,
    );
  }

  beforeEach(async () => {
    await pool.query('DELETE FROM factory_charts');
    await importFiles(INITIAL_FILES);
  });

  return { environment, pool, importFiles, listProblems, listRows };
}
