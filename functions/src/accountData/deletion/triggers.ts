import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { MEDIA_SECRETS } from '../../common/config';
import { firestore } from '../../common/firestore';
import { iteratePages } from '../../common/queryPages';
import { runDeletionJob } from './deletionJob';

const CONCURRENT_JOB_COUNT = 10;

export const startAccountDeletion = onDocumentCreated(
  { document: 'accountDeletions/{uid}', secrets: MEDIA_SECRETS, timeoutSeconds: 540, retry: true },
  ({ params }) => runDeletionJob(params.uid, Date.now()),
);

/** A job that fails does not hold up the others; the run fails afterwards, for the operator. */
export const resumeAccountDeletions = onSchedule(
  { schedule: 'every 60 minutes', secrets: MEDIA_SECRETS, timeoutSeconds: 1800 },
  async () => {
    const jobs = firestore.collection('accountDeletions').select();
    const errors: unknown[] = [];
    for await (const page of iteratePages(jobs, CONCURRENT_JOB_COUNT)) {
      await Promise.all(
        page.map(({ id }) => runDeletionJob(id, Date.now()).catch((error) => errors.push(error))),
      );
    }
    if (errors.length > 0) {
      throw new AggregateError(errors, `${errors.length} account deletion jobs failed.`);
    }
  },
);
