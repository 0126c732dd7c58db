export { EmailScreen as default } from '@/features/auth/screens/EmailScreen';
