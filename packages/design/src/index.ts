export * from './document/document';
export * from './document/layers';
export * from './languages';
export * from './text/fonts';
export * from './text/scripts';
