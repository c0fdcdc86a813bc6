export { ActivateScreen as default } from '@/components/account/activate-screen';
