export { PolicyScreen as default } from '@/features/account/screens/PolicyScreen';
