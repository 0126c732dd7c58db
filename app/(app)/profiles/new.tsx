export { CreateProfileScreen as default } from '@/features/profiles/screens/CreateProfileScreen';
