export { PolicyListScreen as default } from '@/features/account/screens/PolicyListScreen';
