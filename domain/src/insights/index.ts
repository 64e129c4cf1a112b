export * from './insight';
export * from './rankScore';
