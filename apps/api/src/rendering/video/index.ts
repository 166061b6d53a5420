export * from './createVideoRenderer';
export * from './videoJob';
