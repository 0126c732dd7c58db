export { EditPageScreen as default } from '@/features/pages/screens/EditPageScreen';
