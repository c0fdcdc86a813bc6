export { PeopleScreen as default } from '@/components/admin/people-screen';
