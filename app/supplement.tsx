export { SupplementEditorScreen as default } from '@/features/supplements/screens/SupplementEditorScreen';
