export * from './LineBadge';
