export * from './extremes';
export * from './letterTable';
export * from './sum';
