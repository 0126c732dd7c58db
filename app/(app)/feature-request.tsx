export { FeatureRequestScreen as default } from '@/features/account/screens/FeatureRequestScreen';
