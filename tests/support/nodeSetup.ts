import { ADMIN_ENVIRONMENT } from '../../dev/environment';
import { fetchAndClose } from './closingFetch';

Object.assign(process.env, ADMIN_ENVIRONMENT);
globalThis.fetch = fetchAndClose;
