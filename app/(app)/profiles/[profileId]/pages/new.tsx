export { NewPageScreen as default } from '@/features/pages/screens/NewPageScreen';
