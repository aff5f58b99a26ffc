export * from './callables';
export * from './errorCodes';
export * from './fields';
export * from './limits';
export * from './paths';
