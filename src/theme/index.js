export * from './motion';
export * from './palettes';
export * from './sleevePalettes';
export * from './ThemeProvider';
export * from './tokens';
export * from './useAnimatedTarget';
export * from './useIsLargeText';
export * from './useLoopProgress';
