export { PageListScreen as default } from '@/features/pages/screens/PageListScreen';
