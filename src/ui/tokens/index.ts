export * from './colors';
export * from './layout';
export * from './typography';
