export { NewItemScreen as default } from '@/features/items/screens/NewItemScreen';
