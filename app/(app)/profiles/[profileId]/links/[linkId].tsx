export { EditLinkScreen as default } from '@/features/links/screens/EditLinkScreen';
