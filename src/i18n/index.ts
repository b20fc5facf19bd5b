export * from './createI18n';
export * from './format';
export * from './languages';
export * from './names';
export * from './scripts';
