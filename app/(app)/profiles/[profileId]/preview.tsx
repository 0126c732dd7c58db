export { PreviewScreen as default } from '@/features/sharing/screens/PreviewScreen';
