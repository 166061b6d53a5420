export * from './drawLayer';
export * from './imageCache';
export * from './measureText';
export * from './preview';
export * from './renderScene';
