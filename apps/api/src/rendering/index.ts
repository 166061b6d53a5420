export * from './measureText';
export * from './renderScene';
