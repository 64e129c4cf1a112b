import { ADMIN_ENVIRONMENT } from '../environment';

// The Admin SDK reads its settings on import, so the seed is imported after they are set.
Object.assign(process.env, ADMIN_ENVIRONMENT);
void import('./seedCommunity').then(({ seedCommunity }) => seedCommunity());
