import { MINUTE_MS } from '../common';
import { getDataExportStatus } from './dataExport';

const buildExport = (status) => ({ status, requestedAt: 0, expiresAt: 100 * MINUTE_MS });

test.each([
  ['preparing', 9, 'preparing'],
  ['preparing', 10, 'failed'],
  ['ready', 99, 'ready'],
  ['ready', 100, null],
])('reports an export with status %s after %i minutes as %s', (status, minutes, expected) => {
  expect(getDataExportStatus(buildExport(status), minutes * MINUTE_MS)).toBe(expected);
});
