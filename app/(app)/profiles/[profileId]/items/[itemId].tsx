export { EditItemScreen as default } from '@/features/items/screens/EditItemScreen';
