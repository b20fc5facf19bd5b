export * from './Screen';
export * from './ScreenFooter';
export * from './ScreenHeader';
