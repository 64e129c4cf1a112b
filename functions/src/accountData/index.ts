export { deleteAccount } from './deletion/deleteAccount';
export { resumeAccountDeletions, startAccountDeletion } from './deletion/triggers';
export { prepareDataExport } from './export/prepareDataExport';
export { requestDataExport } from './export/requestDataExport';
