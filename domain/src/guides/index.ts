export * from './sight';
