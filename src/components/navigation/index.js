export * from './FloatingHeader';
export * from './FloatingTabBar';
export * from './useTabScreenPadding';
