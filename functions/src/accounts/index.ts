export { sendEmailCode } from './sendEmailCode';
export { syncSessionRevocation } from './syncSessionRevocation';
export { verifyEmailCode } from './verifyEmailCode';
