import { z } from 'zod';

/** Excludes `/`, `.` and Firestore's reserved `__name__` form, so the id is one valid path segment. */
export const documentIdSchema = z.string().regex(/^(?!__)[A-Za-z0-9_-]{1,128}$/);

export const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/, 'Choose a country.');
