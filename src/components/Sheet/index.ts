export * from './Sheet';
export * from './sheetProps';
