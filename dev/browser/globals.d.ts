declare const PORT_OFFSET: number;

declare module '*.css';
