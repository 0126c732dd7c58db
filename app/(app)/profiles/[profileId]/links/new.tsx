export { NewLinkScreen as default } from '@/features/links/screens/NewLinkScreen';
