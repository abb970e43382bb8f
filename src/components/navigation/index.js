export * from './FloatingHeader';
export * from './FloatingTabBar';
export * from './useFloatingBarOffsets';
export * from './useTabScreenPadding';
