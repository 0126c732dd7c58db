export { OrganisationScreen as default } from '@/features/account/screens/OrganisationScreen';
