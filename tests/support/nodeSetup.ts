import { ADMIN_ENVIRONMENT } from '../../dev/environment';

Object.assign(process.env, ADMIN_ENVIRONMENT);
