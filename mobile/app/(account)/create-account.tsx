export { CreateAccountScreen as default } from '@/components/account/create-account-screen';
