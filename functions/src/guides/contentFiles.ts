import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { z } from 'zod';

import { CONTENT_DIRECTORY } from '../contentDirectory';

export function readContentFile<Schema extends z.ZodTypeAny>(
  relativePath: string,
  schema: Schema,
): z.output<Schema> {
  const text = readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8');
  const result = schema.safeParse(JSON.parse(text));
  if (!result.success) throw new Error(`Invalid content in ${relativePath}: ${result.error}`);
  return result.data;
}

/** The keys are the file names without their extension. */
export function readContentDirectory<Schema extends z.ZodTypeAny>(
  directoryName: string,
  schema: Schema,
): Map<string, z.output<Schema>> {
  return new Map(
    readdirSync(path.join(CONTENT_DIRECTORY, directoryName))
      .filter((fileName) => fileName.endsWith('.json'))
      .map((fileName) => [
        path.basename(fileName, '.json'),
        readContentFile(path.join(directoryName, fileName), schema),
      ]),
  );
}
