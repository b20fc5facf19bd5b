export * from './LocationPrompt';
