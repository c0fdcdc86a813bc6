export { GoHome as default } from '@/components/navigation/gates';
