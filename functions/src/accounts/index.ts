export { sendEmailCode } from './sendEmailCode';
export { verifyEmailCode } from './verifyEmailCode';
