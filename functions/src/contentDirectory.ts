import path from 'node:path';

// This file is at the same depth as the bundle in `lib`, so the path holds for source and bundle.
export const CONTENT_DIRECTORY = path.join(__dirname, '../content');
