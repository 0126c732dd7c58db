export { ProfileListScreen as default } from '@/features/profiles/screens/ProfileListScreen';
