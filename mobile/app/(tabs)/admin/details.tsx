export { DetailsScreen as default } from '@/components/admin/details-screen';
