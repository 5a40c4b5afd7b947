export * from './cache';
export * from './conditions';
export * from './japan';
