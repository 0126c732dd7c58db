export { ItemListScreen as default } from '@/features/items/screens/ItemListScreen';
