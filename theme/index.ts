export * from './colors';
export * from './memberColors';
export * from './metrics';
export * from './ThemeProvider';
export * from './typography';
