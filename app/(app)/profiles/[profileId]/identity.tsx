export { IdentityScreen as default } from '@/features/identity/screens/IdentityScreen';
