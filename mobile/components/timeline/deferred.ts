export { default as SlipContent } from './slip-content';
