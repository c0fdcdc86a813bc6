export { PartnersScreen as default } from '@/components/admin/partners-screen';
