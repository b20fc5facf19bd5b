export * from './Card';
export * from './CardFooter';
